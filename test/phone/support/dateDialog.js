let answer;

const moduleFor = (mode) => ({
  open(options) {
    dateDialog.opened.push({ ...options, mode });
    return new Promise((resolve) => (answer = resolve));
  },
  dismiss: async () => dateDialog.cancel(),
});

function close(result) {
  answer?.(result);
  answer = null;
}

/** Android's date and time dialogs. */
export const dateDialog = {
  reset() {
    this.opened = [];
    answer = null;
  },

  isOpen: () => Boolean(answer),
  choose: (date) =>
    close({
      action: `${dateDialog.opened.at(-1).mode}SetAction`,
      timestamp: date.getTime(),
      utcOffset: -date.getTimezoneOffset(),
    }),
  cancel: () => close({ action: 'dismissedAction' }),

  nativeModules: {
    RNCDatePicker: moduleFor('date'),
    RNCTimePicker: moduleFor('time'),
    RNCMaterialDatePicker: moduleFor('date'),
    RNCMaterialTimePicker: moduleFor('time'),
  },
};
