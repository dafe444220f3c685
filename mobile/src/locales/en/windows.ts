export const windows = {
  confidences: { likely: 'Likely', possible: 'Possible', uncertain: 'Uncertain' },
  cell: {
    window: 'Go from {{start}} to {{end}}',
    uncertain: 'Go from {{start}} to {{end}}, uncertain',
    loneHour: 'Go only briefly',
  },
};
