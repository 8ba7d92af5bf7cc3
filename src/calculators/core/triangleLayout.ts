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

const LINE_HEIGHT = 17;
const LABEL_HEIGHT = 2 * LINE_HEIGHT;
const LABEL_GAP = 8;
const SIDE_LABEL_WIDTH = 100;
const MAXIMUM_PLOT_HEIGHT = 180;
const MARGIN = 4;
/** The smallest corrected triangle that has room for its label inside. */
const INNER_LABEL_MINIMUM = { width: 180, height: 56 };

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

/** Lays out the power triangle to scale within `width`, with labels that never overlap. */
export function layOutTriangle(figure: TriangleFigure, width: number): TriangleLayout {
  const { activePowerKw, initial, corrected } = figure;
  const right = width - SIDE_LABEL_WIDTH;
  const scale = Math.min(
    (right - MARGIN) / activePowerKw,
    MAXIMUM_PLOT_HEIGHT / initial.reactivePowerKvar,
  );
  const baseWidth = activePowerKw * scale;
  const initialHeight = initial.reactivePowerKvar * scale;
  const correctedHeight = (corrected?.reactivePowerKvar ?? 0) * scale;
  const baseline = Math.max(initialHeight, 2 * LABEL_HEIGHT) + MARGIN;

  const origin = { x: right - baseWidth, y: baseline };
  const corner = { x: right, y: baseline };
  const initialApex = { x: right, y: baseline - initialHeight };
  const correctedApex = { x: right, y: baseline - correctedHeight };
  const centerX = right - baseWidth / 2;
  const sideX = right + LABEL_GAP;
  const baseLabelY = baseline + LABEL_GAP;

  const layout: TriangleLayout = {
    width,
    height: baseLabelY + LINE_HEIGHT,
    lineHeight: LINE_HEIGHT,
    description: describeTriangle(figure),
    areas: [],
    edges: [
      { from: origin, to: corner, thickness: 2, role: 'axis' },
      { from: corner, to: initialApex, thickness: 2, role: 'axis' },
    ],
    labels: [
      {
        x: centerX,
        y: baseLabelY,
        anchor: 'middle',
        role: 'axis',
        lines: [describeKw(activePowerKw)],
      },
    ],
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
    x: centerX - MARGIN,
    y: baseline - initialHeight / 2 - LABEL_HEIGHT - MARGIN,
    anchor: 'end',
    role: outerRole,
    lines: [
      createMessage(corrected ? 'common.triangle.before' : 'common.triangle.apparent'),
      describeKva(initial.apparentPowerKva),
    ],
  });

  const lowerHeight = corrected ? correctedHeight : initialHeight;
  const lowerLabelY = Math.max(
    baseline - Math.max((lowerHeight + LABEL_HEIGHT) / 2, LABEL_HEIGHT),
    corrected ? LABEL_HEIGHT + MARGIN : 0,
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
      (initialApex.y + correctedApex.y - LABEL_HEIGHT) / 2,
      lowerLabelY - LABEL_HEIGHT - MARGIN,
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
  if (baseWidth >= INNER_LABEL_MINIMUM.width && correctedHeight >= INNER_LABEL_MINIMUM.height) {
    const y = baseline - LINE_HEIGHT - MARGIN;
    layout.labels.push({
      x: right - LABEL_GAP,
      y,
      anchor: 'end',
      role: 'corrected',
      lines: [apparentLabel],
    });
  } else {
    const line = { items: [createMessage('common.triangle.after'), apparentLabel], separator: ' ' };
    layout.labels.push({
      x: centerX,
      y: layout.height,
      anchor: 'middle',
      role: 'corrected',
      lines: [line],
    });
    layout.height += LINE_HEIGHT;
  }
  return layout;
}
