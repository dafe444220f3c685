import type { Business } from '@/domain/business';

/** Fictional businesses around the first sample spot. */
export const SAMPLE_BUSINESSES: Business[] = [
  {
    id: 'sample-business-1',
    name: 'Sample Kite School',
    category: 'schools',
    lat: 47.5561,
    lon: -3.1335,
    note: 'Lessons from April to October.',
  },
  {
    id: 'sample-business-2',
    name: 'Imaginary Surf Club',
    category: 'schools',
    lat: 47.5635,
    lon: -3.143,
    note: '',
  },
  {
    id: 'sample-business-3',
    name: 'Pretend Board Hire',
    category: 'rental',
    lat: 47.5492,
    lon: -3.1375,
    note: 'Wings, foils and paddles by the hour.',
  },
  {
    id: 'sample-business-4',
    name: 'Example Wetsuit Shop',
    category: 'shops',
    lat: 47.5625,
    lon: -3.112,
    note: '',
  },
  {
    id: 'sample-business-5',
    name: 'Fictional Sail Loft',
    category: 'repairs',
    lat: 47.5642,
    lon: -3.124,
    note: 'Repairs canopies and bladders in two days.',
  },
  {
    id: 'sample-business-6',
    name: 'Make-Believe Crêperie',
    category: 'food',
    lat: 47.5482,
    lon: -3.1295,
    note: 'Closed on Mondays.',
  },
];
