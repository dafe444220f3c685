export interface SampleFeed {
  url: string;
  title: string;
  /** Null for a feed that can be added and then fails on every refresh. */
  articles: [ageHours: number | null, title: string, summary: string][] | null;
}

export const SAMPLE_FEEDS: SampleFeed[] = [
  {
    url: 'https://windreport.example/feed.xml',
    title: 'Wind Report',
    articles: [
      [
        2,
        'A week of westerlies is lining up for the Atlantic coast',
        'Three lows follow each other from Tuesday, with the steadiest wind behind each cold front.',
      ],
      [
        9,
        'Why the sea breeze fails on some hot days',
        'High cloud and a light offshore gradient can cancel a thermal before it reaches the beach.',
      ],
      [
        30,
        'Reading gusts: when 18 knots rides like 25',
        'The spread between the mean and the gusts says more about kite size than either number.',
      ],
      [
        75,
        'Spring tides return this weekend',
        'Expect strong currents in the channels and very little beach at high water.',
      ],
    ],
  },
  {
    url: 'https://foiljournal.example/rss',
    title: 'Foil Journal',
    articles: [
      [
        5,
        'Choosing a first high-aspect front wing',
        'More glide comes with a later take-off. Here is how to size one for your weight.',
      ],
      [
        21,
        'Five checks before a downwind run',
        'Leash, phone, tide, an exit point and someone ashore who knows your plan.',
      ],
      [
        52,
        'How to repair a leaking wing valve',
        'A twenty-minute job with soapy water, a cloth and a replacement valve.',
      ],
      [null, 'A glossary of foiling terms', 'From aspect ratio to ventilation, in plain words.'],
    ],
  },
  {
    url: 'https://glisse-ouest.example/actualites.xml',
    title: 'Glisse Ouest',
    articles: [
      [
        7,
        'Marée : les grands coefficients de l’année',
        'Les dates à retenir, et les spots à éviter à pleine mer.',
      ],
      [
        44,
        'Le balisage des chenaux de mise à l’eau évolue',
        'Les zones de baignade s’élargissent sur plusieurs plages de la côte.',
      ],
    ],
  },
  { url: 'https://harbournotices.example/feed', title: 'Harbour Notices', articles: null },
];

export const SAMPLE_SOURCES = SAMPLE_FEEDS.map(({ title, url }, index) => ({
  id: `sample-source-${index}`,
  title,
  url,
}));
