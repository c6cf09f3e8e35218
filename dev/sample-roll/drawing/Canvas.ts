import type { Size } from '@domain/crop';
import { clamp, escape as escapeMarkup } from 'es-toolkit';
import { mixColors, type Palette } from './palettes';

/** The geometric mean of a canvas's sides, so that shapes keep their size in any aspect. */
const MEAN_SIDE_UNITS = 1000;

export type Vertex = [x: number, y: number];
type Attributes = Record<string, string | number>;

export function formatPolyline(vertices: Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
}

/** An SVG document with a seeded random sequence. Later elements cover earlier ones. */
export class Canvas {
  readonly width: number;
  readonly height: number;
  private readonly markup: string[] = [];
  private randomState: number;

  constructor(
    private readonly sizePx: Size,
    readonly palette: Palette,
    seed: number
  ) {
    const scale = MEAN_SIDE_UNITS / Math.sqrt(sizePx.width * sizePx.height);
    this.width = sizePx.width * scale;
    this.height = sizePx.height * scale;
    this.randomState = Math.imul(seed + 1, 0x85ebca6b);
  }

  /** Returns the next value of a SplitMix32 sequence, scaled to [min, max). */
  getRandom(min = 0, max = 1): number {
    this.randomState = (this.randomState + 0x9e3779b9) | 0;
    let bits = Math.imul(this.randomState ^ (this.randomState >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return min + (((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32) * (max - min);
  }

  getRandomX(minFraction = 0, maxFraction = 1): number {
    return this.width * this.getRandom(minFraction, maxFraction);
  }

  getRandomY(minFraction = 0, maxFraction = 1): number {
    return this.height * this.getRandom(minFraction, maxFraction);
  }

  /** `proximity` is 0 at the horizon and 1 in the foreground. */
  getLandColor(proximity: number): string {
    const [far, middle, near, nearest] = this.palette.land;
    const position = clamp(proximity, 0, 1) * 3;
    if (position < 1) return mixColors(far, middle, position);
    if (position < 2) return mixColors(middle, near, position - 1);
    return mixColors(near, nearest, position - 2);
  }

  add(tag: string, attributes: Attributes, drawChildren?: () => void): void {
    this.markup.push(`<${tag} ${formatAttributes(attributes)}>`);
    drawChildren?.();
    this.markup.push(`</${tag}>`);
  }

  addText(text: string): void {
    this.markup.push(escapeMarkup(text));
  }

  fill(path: string, fill: string, opacity = 1): void {
    this.add('path', { d: path, fill, 'fill-opacity': opacity });
  }

  stroke(path: string, stroke: string, width: number, opacity = 1): void {
    const style = { 'stroke-width': width, 'stroke-opacity': opacity, 'stroke-linecap': 'round' };
    this.add('path', { d: path, fill: 'none', stroke, ...style });
  }

  fillCircle([cx, cy]: Vertex, r: number, fill: string, opacity = 1): void {
    this.add('circle', { cx, cy, r, fill, 'fill-opacity': opacity });
  }

  /** Runs `draw` with the origin at `origin`. */
  transform(origin: Vertex, scale: number, draw: () => void): void {
    this.add('g', { transform: `translate(${origin}) scale(${scale})` }, draw);
  }

  clip(path: string, draw: () => void): void {
    const clipPath = this.define('clipPath', {}, () => this.add('path', { d: path }));
    this.add('g', { 'clip-path': clipPath }, draw);
  }

  /** Returns a reference for a `fill` or `clip-path` attribute. */
  define(tag: string, attributes: Attributes, drawChildren: () => void): string {
    const id = `definition${this.markup.length}`;
    this.add(tag, { id, ...attributes }, drawChildren);
    return `url(#${id})`;
  }

  defineGradient(topY: number, bottomY: number, colors: string[]): string {
    const axis = { gradientUnits: 'userSpaceOnUse', x2: 0, y1: topY, y2: bottomY };
    return this.define('linearGradient', axis, () => {
      for (const [index, color] of colors.entries()) {
        this.add('stop', { offset: index / (colors.length - 1), 'stop-color': color });
      }
    });
  }

  toSvg(): Buffer {
    const viewBox = `0 0 ${this.width} ${this.height}`;
    const { width, height } = this.sizePx;
    const root = formatAttributes({ xmlns: 'http://www.w3.org/2000/svg', viewBox, width, height });
    return Buffer.from(`<svg ${root}>${this.markup.join('')}</svg>`);
  }
}
