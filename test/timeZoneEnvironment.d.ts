/** Sets an IANA time zone until the test ends. Defined by timeZoneEnvironment.js. */
declare function setTimeZone(timeZone: string): void;
