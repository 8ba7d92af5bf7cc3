import { createMessage, type DisplayValue, type Message } from '@/i18n/displayValue';

import type { TriangleFigure } from './figures';

export type TriangleRole = 'initial' | 'corrected' | 'capacitor' | 'axis';

export interface Point {
  x: number;
  y: number;
}

/** A drawing in a top-left coordinate system, rendered with Views on screen and SVG in reports. */
export interface TriangleLayout {
  width: number;
  height: number;
  lineHeight: number;
  /** Right triangles inside these boxes, with the right angle at the bottom right. */
  areas: (Point & { width: number; height: number; role: TriangleRole })[];
  edges: { from: Point; to: Point; thickness: number; role: TriangleRole }[];
  /** `y` is the top of the first line; `anchor` says which part of the text lies at `x`. */
  labels: (Point & {
    anchor: 'start' | 'middle' | 'end';
    lines: DisplayValue[];
    role: TriangleRole;
  })[];
  description: Message;
}

const LABEL_GAP = 8;
const MAXIMUM_PLOT_HEIGHT = 180;
const MARGIN = 4;
const LEGEND_LINE_LENGTH = 16;

// These lengths are for a `textScale` of 1.
const LINE_HEIGHT = 17;
const SIDE_LABEL_WIDTH = 100;
const OUTER_LABEL_WIDTH = 80;
/** The smallest corrected triangle that has room for its label inside. */
const INNER_LABEL_MINIMUM = { width: 180, height: 56 };
/** The narrowest drawing that has room for the labels on both sides of the triangle. */
const MINIMUM_WIDTH = 200;

const MAXIMUM_TEXT_SCALE = 1.5;

const describeKw = (value: number): DisplayValue => ({ value, unit: 'kW' });
const describeKva = (value: number): DisplayValue => ({ value, unit: 'kVA' });
const describeKvar = (value: number): DisplayValue => ({ value, unit: 'kvar' });

function describeTriangle({ activePowerKw, initial, corrected }: TriangleFigure): Message {
  const parameters = {
    active: describeKw(activePowerKw),
    reactive: describeKvar(initial.reactivePowerKvar),
    apparent: describeKva(initial.apparentPowerKva),
  };
  return corrected
    ? createMessage('common.triangle.correctedDescription', {
        ...parameters,
        correctedReactive: describeKvar(corrected.reactivePowerKvar),
        correctedApparent: describeKva(corrected.apparentPowerKva),
      })
    : createMessage('common.triangle.description', parameters);
}

/** The largest `textScale` at which the labels fit into `width`. */
export function getMaximumTextScale(width: number): number {
  return Math.min(width / MINIMUM_WIDTH, MAXIMUM_TEXT_SCALE);
}

/** Lays out the power triangle to scale within `width`, with labels that never overlap. */
export function layOutTriangle(
  figure: TriangleFigure,
  width: number,
  textScale = 1,
): TriangleLayout {
  const { activePowerKw, initial, corrected } = figure;
  const lineHeight = LINE_HEIGHT * textScale;
  const labelHeight = 2 * lineHeight;
  const right = width - SIDE_LABEL_WIDTH * textScale;
  const scale = Math.min(
    (right - MARGIN) / activePowerKw,
    MAXIMUM_PLOT_HEIGHT / initial.reactivePowerKvar,
  );
  const baseWidth = activePowerKw * scale;
  const initialHeight = initial.reactivePowerKvar * scale;
  const correctedHeight = (corrected?.reactivePowerKvar ?? 0) * scale;
  const centerX = right - baseWidth / 2;

  // The bottom right corner of the outer label lies above and to the left of the hypotenuse.
  const outerLabelX = Math.max(centerX - MARGIN, OUTER_LABEL_WIDTH * textScale);
  const hypotenuseFraction = 1 - (right - outerLabelX - MARGIN) / baseWidth;
  const outerLabelTop = hypotenuseFraction * initialHeight + LABEL_GAP + labelHeight;
  const baseline = Math.max(initialHeight, outerLabelTop, 2 * labelHeight) + MARGIN;

  const origin = { x: right - baseWidth, y: baseline };
  const corner = { x: right, y: baseline };
  const initialApex = { x: right, y: baseline - initialHeight };
  const correctedApex = { x: right, y: baseline - correctedHeight };
  const sideX = right + LABEL_GAP;
  const baseLabelY = baseline + LABEL_GAP;
  const baseLines = corrected
    ? [describeKw(activePowerKw)]
    : [createMessage('common.triangle.active'), describeKw(activePowerKw)];

  const layout: TriangleLayout = {
    width,
    height: baseLabelY + baseLines.length * lineHeight,
    lineHeight,
    description: describeTriangle(figure),
    areas: [],
    edges: [
      { from: origin, to: corner, thickness: 2, role: 'axis' },
      { from: corner, to: initialApex, thickness: 2, role: 'axis' },
    ],
    labels: [{ x: centerX, y: baseLabelY, anchor: 'middle', role: 'axis', lines: baseLines }],
  };

  function addHypotenuse(apex: Point, role: TriangleRole) {
    layout.areas.push({
      x: origin.x,
      y: apex.y,
      width: baseWidth,
      height: baseline - apex.y,
      role,
    });
    layout.edges.push({ from: origin, to: apex, thickness: role === 'corrected' ? 3 : 2, role });
  }

  const outerRole = corrected ? 'initial' : 'corrected';
  addHypotenuse(initialApex, outerRole);
  layout.labels.push({
    x: outerLabelX,
    y: baseline - outerLabelTop,
    anchor: 'end',
    role: outerRole,
    lines: [
      createMessage(corrected ? 'common.triangle.before' : 'common.triangle.apparent'),
      describeKva(initial.apparentPowerKva),
    ],
  });

  const lowerHeight = corrected ? correctedHeight : initialHeight;
  const lowerLabelY = Math.max(
    baseline - Math.max((lowerHeight + labelHeight) / 2, labelHeight),
    corrected ? labelHeight + MARGIN : 0,
  );
  if (!corrected) {
    const lines = [
      createMessage('common.triangle.reactive'),
      describeKvar(initial.reactivePowerKvar),
    ];
    layout.labels.push({ x: sideX, y: lowerLabelY, anchor: 'start', role: 'axis', lines });
    return layout;
  }

  addHypotenuse(correctedApex, 'corrected');
  layout.edges.push({ from: correctedApex, to: initialApex, thickness: 5, role: 'capacitor' });

  const capacitorLabelY = Math.max(
    Math.min(
      (initialApex.y + correctedApex.y - labelHeight) / 2,
      lowerLabelY - labelHeight - MARGIN,
    ),
    0,
  );
  layout.labels.push(
    {
      x: sideX,
      y: capacitorLabelY,
      anchor: 'start',
      role: 'capacitor',
      lines: [createMessage('common.triangle.capacitor'), describeKvar(corrected.compensationKvar)],
    },
    {
      x: sideX,
      y: lowerLabelY,
      anchor: 'start',
      role: 'axis',
      lines: [
        createMessage('common.triangle.remaining'),
        describeKvar(corrected.reactivePowerKvar),
      ],
    },
  );

  const apparentLabel = describeKva(corrected.apparentPowerKva);
  if (
    baseWidth >= INNER_LABEL_MINIMUM.width * textScale &&
    correctedHeight >= INNER_LABEL_MINIMUM.height * textScale
  ) {
    const y = baseline - lineHeight - MARGIN;
    layout.labels.push({
      x: right - LABEL_GAP,
      y,
      anchor: 'end',
      role: 'corrected',
      lines: [apparentLabel],
    });
  } else {
    const line = { items: [createMessage('common.triangle.after'), apparentLabel], separator: ' ' };
    // As a legend: a sample of the corrected hypotenuse, then its label.
    const y = layout.height + LABEL_GAP;
    const from = { x: MARGIN, y: y + lineHeight / 2 };
    const to = { x: MARGIN + LEGEND_LINE_LENGTH, y: from.y };
    layout.edges.push({ from, to, thickness: 3, role: 'corrected' });
    layout.labels.push({
      x: to.x + LABEL_GAP,
      y,
      anchor: 'start',
      role: 'corrected',
      lines: [line],
    });
    layout.height = y + lineHeight;
  }
  return layout;
}
