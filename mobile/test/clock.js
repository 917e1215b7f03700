// Every test file starts at this moment, far from midnight and from a closing day.
module.exports = { TESTS_START_AT: Date.parse('2027-03-10T15:00:00Z') };
