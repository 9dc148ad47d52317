// Pictures drawn in code, for the pretend camera and the demo shop.

const PICTURE_SIZE = {width: 400, height: 300};

const METALS = {gold: ['#fbe9a0', '#d4a017', '#8a6508'], silver: ['#ffffff', '#c3c9d1', '#767f8b']};
const metal = 'url(#metal)';

/** Points along part of an ellipse, from one angle to another in degrees. */
function along(count: number, [x, y, width, height]: [number, number, number, number], from = 0, to = 360) {
  return Array.from({length: count}, (_, index) => {
    const angle = ((from + ((to - from) * index) / (count - 1)) * Math.PI) / 180;
    return `cx="${(x + width * Math.cos(angle)).toFixed(1)}" cy="${(y + height * Math.sin(angle)).toFixed(1)}"`;
  });
}
const beads = (places: string[], radius: number, fill = metal) =>
  places.map(place => `<circle ${place} r="${radius}" fill="${fill}"/>`).join('');
const hoop = (place: string, radius: number, width: number) =>
  `<circle ${place} r="${radius}" fill="none" stroke="${metal}" stroke-width="${width}"/>`;
const earring = (x: number) =>
  `${hoop(`cx="${x}" cy="85"`, 18, 7)}<path d="M${x - 45} 185a45 72 0 0 1 90 0z" fill="${metal}"/>
   ${beads([`cx="${x}" cy="110"`], 9, '#b91c1c')}${beads(along(7, [x, 192, 42, 10], 0, 180), 6, '#fff7ed')}`;

const SUBJECTS = {
  chain: along(46, [200, 150, 135, 92])
    .map(place => hoop(place, 8, 4))
    .join(''),
  bangles: [160, 240]
    .map(x => hoop(`cx="${x}" cy="150"`, 82, 16) + beads(along(19, [x, 150, 82, 82]), 3, '#7c2d12'))
    .join(''),
  ring: `${hoop('cx="200" cy="175"', 62, 18)}<path d="M172 88l14-22h28l14 22-28 30z" fill="#dc2626" stroke="${metal}" stroke-width="6"/>`,
  earrings: earring(135) + earring(265),
  necklace: `${beads(along(25, [200, 45, 135, 150], 0, 180), 10)}${beads(along(21, [200, 45, 105, 115], 0, 180), 7)}
    <path d="M200 200q46 48 0 76q-46-28 0-76z" fill="#047857" stroke="${metal}" stroke-width="8"/>`,
  anklets: [115, 285]
    .map(x => hoop(`cx="${x}" cy="140"`, 62, 9) + beads(along(9, [x, 140, 74, 76], 20, 160), 7))
    .join(''),
  watch: `<rect x="168" y="15" width="64" height="270" rx="14" fill="#5b3a1e"/><circle cx="200" cy="150" r="60" fill="#f8fafc"/>
    ${hoop('cx="200" cy="150"', 62, 12)}${beads(along(13, [200, 150, 47, 47]), 2.5, '#0f172a')}
    <path d="M176 134l24 16 32-24" fill="none" stroke="#0f172a" stroke-width="4" stroke-linecap="round"/>`,
  phone: `<rect x="138" y="25" width="124" height="250" rx="18" fill="#0b1220" stroke="${metal}" stroke-width="5"/>
    <path d="M146 200L254 70v55L146 255z" fill="#ffffff14"/><circle cx="200" cy="42" r="4" fill="#334155"/>`,
  idCard: `<rect x="40" y="50" width="320" height="200" rx="14" fill="#f8fafc"/><path d="M40 96V64q0-14 14-14h292q14 0 14 14v32z" fill="#0369a1"/>
    <text x="200" y="80" fill="#fff" font-family="sans-serif" font-size="16" text-anchor="middle">SPECIMEN IDENTITY CARD</text>
    <rect x="60" y="114" width="90" height="112" rx="6" fill="#dbe3ee"/><circle cx="105" cy="155" r="22" fill="#7b8aa0"/>
    <path d="M68 226a37 42 0 0 1 74 0z" fill="#7b8aa0"/>
    <path d="M174 126h150M174 154h110M174 182h134M174 214h160" stroke="#b6c0cf" stroke-width="10" stroke-linecap="round"/>`,
};

export type Subject = keyof typeof SUBJECTS;

const SILVER: Subject[] = ['anklets', 'watch', 'phone'];
const CLOTHS = ['#5c1224', '#14284b', '#123d32', '#2e1f47'];

/** An SVG of the subject on the counter's cloth. Each `shot` lies a little differently. */
export function drawPicture(subject: Subject, shot: number): string {
  const [light, middle, dark] = METALS[SILVER.includes(subject) ? 'silver' : 'gold'];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE.width}" height="${PICTURE_SIZE.height}" viewBox="0 0 400 300">
    <linearGradient id="metal" x2="1" y2="1"><stop stop-color="${light}"/><stop offset=".55" stop-color="${middle}"/><stop offset="1" stop-color="${dark}"/></linearGradient>
    <radialGradient id="lamp" r=".75"><stop stop-color="#ffffff30"/><stop offset="1" stop-color="#00000060"/></radialGradient>
    <rect width="400" height="300" fill="${CLOTHS[shot % CLOTHS.length]}"/><rect width="400" height="300" fill="url(#lamp)"/>
    <g transform="rotate(${((shot * 5) % 13) - 6} 200 150)">${SUBJECTS[subject]}</g>
  </svg>`;
}
