import type { common as turkish } from '../tr/common';

export const common: typeof turkish = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Retry',
  copy: 'Copy',
  copied: 'Copied',
  share: 'Share',
  clearSearch: 'Clear the search',
  loading: 'Loading',
  openSettings: 'Open phone settings',
  saveFailed: 'Could not save. Free some space on the phone and try again.',
  noMatch: 'Nothing found. Try another spelling.',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  unsaved: {
    title: 'Your changes are not saved',
    message: 'If you leave now, your changes will be lost.',
    leave: 'Leave without saving',
  },
  crash: {
    title: 'This screen could not open',
    message: 'Your records are safe and the other screens work. Please try again.',
  },
  storageFailure: {
    title: 'Your records could not be opened',
    message:
      'Nothing was deleted. Free some space on the phone and try again. If it goes on, call your operator, and do not delete the app.',
  },
  prayers: {
    imsak: 'Imsak',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
  },
};
