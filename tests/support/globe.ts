import fc from 'fast-check';

const degrees = (bound) =>
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .noBias(fc.integer({ min: -bound * 1000, max: bound * 1000 }))
        .map((value) => value / 1000),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom(-bound, 0.1 - bound, 0, bound - 0.1, bound),
    },
  );

/** Any point on Earth, with the poles and the date line well represented. */
export const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

export const antipodeOf = ({ lat, lng }) => ({
  lat: -lat,
  lng: lng > 0 ? lng - 180 : lng + 180,
});
