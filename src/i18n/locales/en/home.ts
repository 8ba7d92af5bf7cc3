export const home = {
  savedWork: 'Saved work',
  searchLabel: 'Search calculators',
  searchPlaceholder: 'Search: VD, xfmr, EVSE…',
  noMatchTitle: 'No calculator matches',
  noMatchMessage: 'Try a shorter word, or an abbreviation such as VD or PF.',
  showAll: 'Show all calculators',
};
