import { createRandomGenerator } from '../../src/domain/common/random';

interface Cluster {
  x: number;
  y: number;
  radius: number;
  count: number;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Draws `count` copies of `shape` at seeded positions and angles inside a circle. */
function scatterShape({ x, y, radius, count }: Cluster, shape: string): string {
  const getRandom = createRandomGenerator(x + y + count);
  return repeatShape(count, () => {
    const position = `rotate(${getRandom() * 360}) translate(${radius * Math.sqrt(getRandom())})`;
    return `<g transform="translate(${x} ${y}) ${position} rotate(${getRandom() * 360})">${shape}</g>`;
  });
}

function drawTable(): string {
  return `<rect width="1600" height="1200" fill="#c8975f"/>
    ${repeatShape(6, index => `<rect y="${index * 220}" width="1600" height="6" fill="#a87743"/>`)}
    <g transform="rotate(-7 200 600)">
      <rect x="-80" y="170" width="480" height="860" rx="18" fill="#e7efe4"/>
      ${repeatShape(2, index => `<rect x="-80" y="${240 + index * 690}" width="480" height="26" fill="#8fb59a"/>`)}
      <path d="M105 330v150q0 50 45 50t45-50V330M135 330v170M165 330v170" fill="none" stroke="#8e99a6" stroke-width="15" stroke-linecap="round"/>
      <rect x="135" y="500" width="30" height="390" rx="15" fill="#8e99a6"/>
    </g>
    <circle cx="818" cy="626" r="530" fill="#5b3a17" opacity=".28"/>
    <circle cx="800" cy="600" r="525" fill="#2f5d62"/>
    <circle cx="800" cy="600" r="478" fill="#3f7a7f"/>`;
}

function drawRice(): string {
  return `<circle cx="625" cy="450" r="218" fill="#e8dfc9"/>
    ${scatterShape({ x: 625, y: 450, radius: 215, count: 700 }, '<ellipse rx="20" ry="7" fill="#fffdf6" stroke="#ded3b8" stroke-width="1.5"/>')}`;
}

function drawBroccoli(): string {
  const floret = `<rect x="-15" width="30" height="84" rx="12" fill="#a5cf6b"/>
    ${scatterShape({ x: 0, y: 0, radius: 40, count: 10 }, '<circle r="30" fill="#3f8f35" stroke="#2c7028" stroke-width="3"/>')}
    ${scatterShape({ x: 0, y: 0, radius: 50, count: 22 }, '<circle r="5" fill="#74bb52"/>')}`;
  return repeatShape(
    7,
    index =>
      `<g transform="translate(615 810) rotate(${index * 60}) translate(0 ${index < 6 ? -112 : 0})">${floret}</g>`,
  );
}

function drawChicken(): string {
  return repeatShape(
    6,
    index => `<g transform="translate(${960 + 62 * Math.sqrt(index)} ${290 + index * 74}) rotate(${index * 5 - 22})">
      <rect x="-145" y="-44" width="290" height="98" rx="46" fill="#f6e3bf" stroke="#b9803c" stroke-width="3"/>
      <rect x="-145" y="-44" width="290" height="66" rx="33" fill="#d9913f"/>
      <path d="M-85-32l-22 42M-25-34l-24 46M35-34l-24 46M98-32l-22 42" stroke="#7c4316" stroke-width="12" stroke-linecap="round"/>
    </g>`,
  );
}

function drawSauce(): string {
  return `<circle cx="968" cy="878" r="140" fill="#1f4549" opacity=".5"/>
    <circle cx="960" cy="868" r="138" fill="#fbf7ee"/>
    <circle cx="960" cy="868" r="114" fill="#c47a2c"/>
    <path d="M890 850a74 74 0 0 1 104-48" fill="none" stroke="#e0a259" stroke-width="12" stroke-linecap="round"/>
    ${scatterShape({ x: 965, y: 880, radius: 62, count: 13 }, '<ellipse rx="15" ry="10" fill="#f3d9a4" stroke="#a9671f" stroke-width="2"/>')}`;
}

function drawGarnish(): string {
  return `${scatterShape({ x: 630, y: 440, radius: 120, count: 12 }, '<ellipse rx="14" ry="10" fill="none" stroke="#5aa83c" stroke-width="7"/>')}
    ${scatterShape({ x: 1040, y: 470, radius: 150, count: 7 }, '<circle r="13" fill="none" stroke="#d6362b" stroke-width="8"/>')}`;
}

/** Returns a 1600 × 1200 SVG of the plate that the default scenario describes. */
export function drawSamplePlate(): string {
  const layers = [drawTable, drawRice, drawBroccoli, drawChicken, drawSauce, drawGarnish];
  const content = layers.map(drawLayer => drawLayer()).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">${content}</svg>`;
}
