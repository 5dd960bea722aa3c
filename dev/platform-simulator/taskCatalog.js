const AREAS = [
  'Yaba',
  'Ikeja',
  'Surulere',
  'Lekki',
  'Ajah',
  'Maryland',
  'Gbagada',
  'Ikoyi',
  'Apapa',
];

// `values` are in kobo.
const JOBS_BY_ROLE = {
  rider: [
    { title: 'Parcel to', values: [350_000, 480_000, 620_000] },
    { title: 'Pharmacy delivery to', values: [280_000, 420_000] },
    { title: 'Documents to', values: [300_000, 550_000] },
    { title: 'Market order to', values: [750_000, 980_000, 1_250_000] },
  ],
  agent: [
    { title: 'Address check in', values: [450_000, 600_000] },
    { title: 'Shop audit in', values: [900_000, 1_400_000] },
    { title: 'POS terminal setup in', values: [1_200_000, 1_800_000] },
    { title: 'Property inspection in', values: [1_500_000, 2_200_000] },
  ],
};

/** `random` returns a number in [0, 1). */
export function selectRandomItem(items, random = Math.random) {
  return items[Math.floor(random() * items.length)];
}

/** Returns a random `{ title, value }` for a member with `role`. */
export function generateJob(role, random = Math.random) {
  const { title, values } = selectRandomItem(JOBS_BY_ROLE[role], random);
  return {
    title: `${title} ${selectRandomItem(AREAS, random)}`,
    value: selectRandomItem(values, random),
  };
}
