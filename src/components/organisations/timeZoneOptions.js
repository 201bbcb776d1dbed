import { formatTimeZone } from "../../lib/format";

// Hermes has no Intl.supportedValuesOf. Each value lists more search terms for its IANA name.
const REGION_BY_TIME_ZONE = {
  "Africa/Accra": "Ghana",
  "Africa/Addis_Ababa": "Ethiopia",
  "Africa/Cairo": "Egypt",
  "Africa/Casablanca": "Morocco",
  "Africa/Johannesburg": "South Africa",
  "Africa/Lagos": "Nigeria",
  "Africa/Nairobi": "Kenya",
  "America/Anchorage": "United States, Alaska",
  "America/Argentina/Buenos_Aires": "Argentina",
  "America/Bogota": "Colombia",
  "America/Chicago": "United States, Central",
  "America/Denver": "United States, Mountain",
  "America/Halifax": "Canada, Atlantic",
  "America/Lima": "Peru",
  "America/Los_Angeles": "United States, Pacific",
  "America/Mexico_City": "Mexico",
  "America/New_York": "United States, Eastern",
  "America/Phoenix": "United States, Arizona",
  "America/Santiago": "Chile",
  "America/Sao_Paulo": "Brazil",
  "America/Toronto": "Canada, Eastern",
  "America/Vancouver": "Canada, Pacific",
  "Asia/Bangkok": "Thailand",
  "Asia/Colombo": "Sri Lanka",
  "Asia/Dhaka": "Bangladesh",
  "Asia/Dubai": "United Arab Emirates, Oman",
  "Asia/Ho_Chi_Minh": "Vietnam",
  "Asia/Hong_Kong": "Hong Kong",
  "Asia/Jakarta": "Indonesia, Western",
  "Asia/Jerusalem": "Israel",
  "Asia/Kabul": "Afghanistan",
  "Asia/Karachi": "Pakistan",
  "Asia/Kathmandu": "Nepal",
  "Asia/Kolkata": "India",
  "Asia/Kuala_Lumpur": "Malaysia",
  "Asia/Manila": "Philippines",
  "Asia/Riyadh": "Saudi Arabia, Kuwait, Qatar",
  "Asia/Seoul": "South Korea",
  "Asia/Shanghai": "China",
  "Asia/Singapore": "Singapore",
  "Asia/Tashkent": "Uzbekistan",
  "Asia/Tehran": "Iran",
  "Asia/Tokyo": "Japan",
  "Asia/Yangon": "Myanmar",
  "Australia/Adelaide": "Australia, Central",
  "Australia/Brisbane": "Australia, Queensland",
  "Australia/Perth": "Australia, Western",
  "Australia/Sydney": "Australia, Eastern",
  "Europe/Athens": "Greece, Eastern Europe",
  "Europe/Berlin": "Germany, Central Europe",
  "Europe/Dublin": "Ireland",
  "Europe/Istanbul": "Türkiye",
  "Europe/Lisbon": "Portugal",
  "Europe/London": "United Kingdom",
  "Europe/Madrid": "Spain",
  "Europe/Moscow": "Russia",
  "Europe/Paris": "France",
  "Europe/Rome": "Italy",
  "Pacific/Auckland": "New Zealand",
  "Pacific/Honolulu": "United States, Hawaii",
  UTC: "Coordinated Universal Time",
};

/** Returns picker options: the current zone, the device's, then the common zones by city. */
export function getTimeZoneOptions(currentTimeZone, deviceTimeZone) {
  const commonTimeZones = Object.keys(REGION_BY_TIME_ZONE).sort((first, second) =>
    formatTimeZone(first).localeCompare(formatTimeZone(second)),
  );
  return [...new Set([currentTimeZone, deviceTimeZone, ...commonTimeZones])].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: [
      REGION_BY_TIME_ZONE[timeZone],
      timeZone === deviceTimeZone && "This phone's time zone",
    ]
      .filter(Boolean)
      .join(" · "),
  }));
}
