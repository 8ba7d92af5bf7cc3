import { CommonActions, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../useAppNavigation';

/** The title that the report preview left in the `params` of a calculator's route. */
function readReportTitle(params: object | undefined): string | undefined {
  const title = params && 'reportTitle' in params ? params.reportTitle : undefined;
  return typeof title === 'string' && title.trim() !== '' ? title : undefined;
}

/**
 * The title typed in the preview. It is kept in the route of the screen that opened the preview,
 * so it outlasts the preview.
 */
export function useReportTitle() {
  const navigation = useAppNavigation();
  const [originRoute] = useState(() => navigation.getState().routes.at(-2));
  const [customTitle, setCustomTitle] = useState(readReportTitle(originRoute?.params));

  function changeTitle(reportTitle: string) {
    setCustomTitle(reportTitle);
    navigation.dispatch({ ...CommonActions.setParams({ reportTitle }), source: originRoute?.key });
  }

  return { customTitle, changeTitle };
}

/** The title that was typed in a preview opened from this screen. */
export function useTypedReportTitle() {
  const navigation = useAppNavigation();
  const reportTitle = readReportTitle(useRoute().params);

  function clearReportTitle() {
    if (reportTitle !== undefined) navigation.setParams({ reportTitle: undefined });
  }

  return { reportTitle, clearReportTitle };
}
