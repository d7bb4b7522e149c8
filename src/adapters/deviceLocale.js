import { getCountry, uses24HourClock } from 'react-native-localize';

// Both lists follow Unicode CLDR 48. Neither react-native-localize nor Hermes's
// Intl reports the week start, and Hermes only approximates date parts on iOS.
const MONTH_FIRST_REGIONS = `
  AF AS BT CA CN GU HU IR JP KP KR LK LT MH MN MP MT NP PA PH PR TW UM US VI ZA
`.match(/\w+/g);

// Includes the regions whose week starts on Friday or Saturday, for which
// Sunday is the nearer of the two supported values.
const SUNDAY_FIRST_REGIONS = `
  AF AG AS BD BH BR BS BT BW BZ CA CO DJ DM DO DZ EG ET GT GU HK HN ID IL IN IQ
  IR IS JM JO JP KE KH KR KW LA LY MH MM MO MT MV MX MZ NI NP OM PA PE PH PK PR
  PT PY QA SA SD SG SV SY TH TT TW UM US VE VI WS YE ZA ZW
`.match(/\w+/g);

export function createDeviceLocale() {
  return {
    getPreferences() {
      const region = getCountry();
      return {
        dateOrder: MONTH_FIRST_REGIONS.includes(region) ? 'MDY' : 'DMY',
        uses24HourClock: uses24HourClock(),
        weekStart: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
      };
    },
  };
}
