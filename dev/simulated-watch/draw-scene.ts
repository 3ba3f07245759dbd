import type { PlaceId } from './town';

export const SCENE_SIDE_PX = 1200;

function drawCloud(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="#fff" opacity=".92">
    <rect x="-42" y="-8" width="84" height="22" rx="11"/><circle cx="-14" cy="-10" r="16"/><circle cx="12" cy="-14" r="20"/></g>`;
}

function drawTree(x: number, y: number, scale: number, color = '#2f9461'): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse rx="32" ry="6" opacity=".1"/><rect x="-5" y="-52" width="10" height="52" rx="3" fill="#86573b"/>
    <g fill="${color}"><circle cy="-88" r="30"/><circle cx="-23" cy="-63" r="23"/><circle cx="23" cy="-63" r="23"/><circle cy="-60" r="20"/></g>
    <circle cx="-10" cy="-96" r="13" fill="#fff" opacity=".15"/></g>`;
}

function drawFlowers(): string {
  const colors = ['#fff', '#ffd45e', '#ff9db5'];
  return Array.from({ length: 18 }, (_, flowerIndex) => {
    const x = 10 + ((flowerIndex * 37) % 110) + (flowerIndex % 2) * 270;
    const y = 338 + ((flowerIndex * 23) % 54);
    return `<path d="M${x} ${y}v8" stroke="#2f9461" stroke-width="1.5"/><circle cx="${x}" cy="${y}" r="3.4" fill="${colors[flowerIndex % colors.length] ?? ''}"/>`;
  }).join('');
}

function drawWindows(xPositions: number[], y: number): string {
  return xPositions
    .map((x) => `<path d="M${x} ${y}h24v26h-24zm12 0v26m-12-13h24" fill="#a8dcf5" stroke="#fff" stroke-width="2.5"/>`)
    .join('');
}

function drawHouse(wallColor: string, roofColor: string): string {
  return `<rect x="240" y="146" width="16" height="40" fill="#a5614a"/><rect x="122" y="200" width="156" height="96" fill="${wallColor}"/>
    <path d="M106 204l94-72 94 72z" fill="${roofColor}" stroke="${roofColor}" stroke-width="6" stroke-linejoin="round"/>
    <circle cx="200" cy="178" r="10" fill="#fff4d6"/><path d="M184 296v-42a16 16 0 0 1 32 0v42z" fill="#7a4a35"/>
    ${drawWindows([140, 236], 232)}`;
}

const SCHOOL = `<rect x="72" y="196" width="256" height="100" fill="#ffd98a"/><path d="M62 198l20-26h236l20 26z" fill="#d9604a"/>
  <rect x="166" y="150" width="68" height="146" fill="#ffe7b0"/><path d="M156 152l44-38 44 38z" fill="#d9604a"/>
  <circle cx="200" cy="180" r="15" fill="#fff"/><path d="M200 170v10l7 5M200 116V84" fill="none" stroke="#39405c" stroke-width="2.5" stroke-linecap="round"/>
  <path d="M201 84l26 8-26 8z" fill="#3450dc"/><path d="M182 296v-36a18 18 0 0 1 36 0v36z" fill="#3450dc"/>
  ${drawWindows([86, 126, 250, 290], 210)}${drawWindows([86, 126, 250, 290], 254)}`;

const PLAYGROUND = `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
  <path d="M160 196v72m26-72v72m28-72v72m26-72v72" stroke="#5b6279" stroke-width="2"/>
  <path d="M110 300l22-106 20 106m96 0l20-106 22 106M132 194h136" stroke="#e8604c" stroke-width="7"/>
  <path d="M157 270h32m22 0h32" stroke="#ffc93c" stroke-width="7"/><path d="M150 118q-22 18-6 30t-14 30" stroke="#fff" stroke-width="1.5"/></g>
  <path d="M162 56l20 30-32 32-10-40z" fill="#ff6f91"/><path d="M162 56l-12 62-10-40z" fill="#ffd45e"/>`;

const SCENES: Record<PlaceId | 'street', { skyColors: [string, string]; subject: string }> = {
  home: { skyColors: ['#8e9df0', '#ffd9b8'], subject: drawHouse('#fff3e0', '#e8604c') + drawTree(346, 316, 1.1) },
  school: { skyColors: ['#5db5f5', '#e2f5ff'], subject: SCHOOL + drawTree(34, 322, 0.95) + drawTree(370, 320, 0.85) },
  park: {
    skyColors: ['#4fc3e8', '#eafbf0'],
    subject: PLAYGROUND + drawTree(46, 322, 1.3) + drawTree(350, 312, 1.05, '#4aa85a'),
  },
  grandparent: {
    skyColors: ['#ffa98f', '#fff0c7'],
    subject: drawHouse('#ffe08a', '#2f7f8f') + drawTree(56, 322, 1.25, '#ff9db5'),
  },
  street: {
    skyColors: ['#7cc4fa', '#fff6dc'],
    subject:
      drawTree(140, 296, 0.7) +
      drawTree(262, 298, 0.8, '#f2a33c') +
      drawTree(60, 330, 1.4) +
      drawTree(346, 330, 1.3, '#4aa85a'),
  },
};

/** What the watch's camera sees at `placeId`, or between places without one, as an SVG document. */
export function drawScene(placeId: PlaceId | undefined): string {
  const { skyColors, subject } = SCENES[placeId ?? 'street'];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIDE_PX}" height="${SCENE_SIDE_PX}" viewBox="0 0 400 400">
    <linearGradient id="sky" x2="0" y2=".7"><stop stop-color="${skyColors[0]}"/><stop offset="1" stop-color="${skyColors[1]}"/></linearGradient>
    <rect width="400" height="400" fill="url(#sky)"/>
    <circle cx="318" cy="76" r="46" fill="#fff6c9" opacity=".35"/><circle cx="318" cy="76" r="28" fill="#fff1a8"/>
    ${drawCloud(70, 78, 1)}${drawCloud(342, 128, 0.65)}
    <path d="M0 236q70-66 160-14t240-26v204H0z" fill="#a5dcb0"/><path d="M0 282q200-40 400 0v118H0z" fill="#6cc47c"/>
    <path d="M184 296h32q6 56 52 104H132q46-48 52-104z" fill="#f5e3bd"/>
    ${subject}${drawFlowers()}
  </svg>`;
}
