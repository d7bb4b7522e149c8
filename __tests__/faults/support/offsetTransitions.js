const MARCH = ['2027-03-13', '2027-03-14', '2027-03-15'];
const APRIL = ['2027-04-03', '2027-04-04', '2027-04-05'];
const SEPTEMBER = ['2027-09-04', '2027-09-05', '2027-09-06'];
const OCTOBER = ['2027-10-02', '2027-10-03', '2027-10-04'];
const NOVEMBER = ['2027-11-06', '2027-11-07', '2027-11-08'];

// [timeZone, oldOffset, newOffset, saturday, sunday, monday]. The UTC offset
// changes between Saturday 23:59 and Sunday 04:00.
export const OFFSET_TRANSITIONS = [
  ['America/New_York', '-05:00', '-04:00', ...MARCH],
  ['America/New_York', '-04:00', '-05:00', ...NOVEMBER],
  ['America/Santiago', '-03:00', '-04:00', ...APRIL],
  ['America/Santiago', '-04:00', '-03:00', ...SEPTEMBER],
  ['Australia/Lord_Howe', '+11:00', '+10:30', ...APRIL],
  ['Australia/Lord_Howe', '+10:30', '+11:00', ...OCTOBER],
  ['Asia/Kolkata', '+05:30', '+05:30', ...MARCH],
  ['Pacific/Kiritimati', '+14:00', '+14:00', ...NOVEMBER],
];
