const METRES_PER_DEGREE = 111_195;
const MARGIN = 1.7;
const LEAST_SPAN_M = 500;

const wrap = (degrees) => ((((degrees + 180) % 360) + 360) % 360) - 180;
// Not Math.min(...values): a team can have more sites than a call can have arguments.
const lowest = (values) => values.reduce((a, b) => Math.min(a, b));
const highest = (values) => values.reduce((a, b) => Math.max(a, b));
const middleOf = (values) => (lowest(values) + highest(values)) / 2;
const spanOf = (values) => highest(values) - lowest(values);
// Never quite 0, so that a pole divides by something.
const metresPerDegreeEast = (lat) =>
  METRES_PER_DEGREE * Math.max(0.01, Math.cos((lat * Math.PI) / 180));

/** The centre and the degrees that show every `{lat, lng}` of `points`, in react-native-maps' form. */
export function regionAround(points) {
  const lats = points.map(({ lat }) => lat);
  // Measured from the first point, so that the date line splits nothing.
  const easts = points.map(({ lng }) => wrap(lng - points[0].lng));
  const latitude = middleOf(lats);
  const least = (metresPerDegree) => LEAST_SPAN_M / metresPerDegree;
  return {
    latitude,
    longitude: wrap(points[0].lng + middleOf(easts)),
    latitudeDelta: Math.min(180, Math.max(spanOf(lats) * MARGIN, least(METRES_PER_DEGREE))),
    longitudeDelta: Math.min(
      360,
      Math.max(spanOf(easts) * MARGIN, least(metresPerDegreeEast(latitude))),
    ),
  };
}

/** Fits `region` into a drawing of `width` by `height`, north up, at one scale both ways. */
export function projectionOf(region, width, height) {
  const perDegreeEast = metresPerDegreeEast(region.latitude);
  const metresPerPixel = Math.max(
    (region.longitudeDelta * perDegreeEast) / width,
    (region.latitudeDelta * METRES_PER_DEGREE) / height,
  );
  return {
    metresPerPixel,
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (wrap(lng - region.longitude) * perDegreeEast) / metresPerPixel,
      y: height / 2 - ((lat - region.latitude) * METRES_PER_DEGREE) / metresPerPixel,
    }),
    toPosition({ x, y }) {
      const lat = region.latitude - ((y - height / 2) * metresPerPixel) / METRES_PER_DEGREE;
      return {
        lat: Math.max(-90, Math.min(90, lat)),
        lng: wrap(region.longitude + ((x - width / 2) * metresPerPixel) / perDegreeEast),
      };
    },
  };
}

/** The longest round length, such as 200 or 5,000, that is at most `metres`. */
export function roundLengthWithin(metres) {
  const unit = 10 ** Math.floor(Math.log10(metres));
  return [5, 2, 1].find((times) => times * unit <= metres) * unit;
}
