export const VERDICT_ICONS = {
  secure: 'check-circle',
  insecure: 'unlock',
  bogus: 'x-octagon',
  indeterminate: 'help-circle',
  error: 'slash',
};
