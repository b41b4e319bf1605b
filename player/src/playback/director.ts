// Decides which step is on show and which is being made ready out of sight. A layer is replaced only
// by one that is ready, and stays on top until that one has been painted. So the screen is never black.
import type { Programme } from '@signage/core/content/programme';
import { type Step, placeAfterEdit, stepsOf } from './steps';

/** Early enough to decode on a slow TV, and late enough to seldom hold two video decoders. */
const PREPARE_MS = 4_000;
export const FADE_MS = 600;
const FIRST_REST_MS = 5_000;
const LONGEST_REST_MS = 300_000;

/** With no step, it is the idle image. */
export type Layer = {
  key: number;
  programme_id: string | null;
  step: Step | null;
  state: 'loading' | 'ready' | 'failed';
};

export type Scene = {
  shown: Layer | null;
  next: Layer | null;
  /** Covers `shown` until that has been painted, then goes at once or fades. */
  leaving: Layer | null;
  fading: boolean;
};

export class Director {
  scene: Scene = { shown: null, next: null, leaving: null, fading: false };
  private programme: Programme | null = null;
  private date = '';
  private steps: Step[] = [];
  /** The index of the step on show, or of the one that should take its place. */
  private place = 0;
  /** On the monotonic clock, so that a correction of the time cuts no item short. */
  private shownAt = 0;
  /** Null while the layer on show is still covered. */
  private paintedAt: number | null = null;
  private fadeMs = 0;
  private keys = 0;
  /** By look: steps that failed, which are passed over for a while. */
  private rests = new Map<string, { until: number; length: number }>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onScene: (scene: Scene) => void) {}

  /** Another programme cuts in at once. An edit of the same one keeps the place. */
  play(programme: Programme | null, localDate: string): void {
    if (programme === this.programme && localDate === this.date) return;
    const steps = programme ? stepsOf(programme, localDate) : [];
    const edited = programme?.id === this.programme?.id;
    this.place = edited ? placeAfterEdit(this.steps, steps, this.place) : 0;
    this.programme = programme;
    this.date = localDate;
    this.steps = steps;
    const looks = new Set(steps.map((step) => step.look));
    this.rests = new Map([...this.rests].filter(([look]) => looks.has(look)));
    this.update();
  }

  ready(layer: Layer): void {
    if (layer.state !== 'loading') return;
    layer.state = 'ready';
    this.update();
  }

  painted(layer: Layer): void {
    if (layer !== this.scene.shown || layer.state === 'failed') return;
    this.paintedAt ??= performance.now();
    this.update();
  }

  fail(layer: Layer): void {
    if (layer.state === 'failed' || !layer.step) return;
    layer.state = 'failed';
    const last = this.rests.get(layer.step.look);
    const length = last ? Math.min(last.length * 2, LONGEST_REST_MS) : FIRST_REST_MS;
    this.rests.set(layer.step.look, { until: performance.now() + length, length });
    this.update();
  }

  private draws(layer: Layer | null, step: Step | null): layer is Layer {
    if (!layer || layer.state === 'failed') return false;
    if (!layer.step || !step) return layer.step === step;
    const samePlace = layer.programme_id === this.programme?.id && layer.step.id === step.id;
    return samePlace && layer.step.look === step.look;
  }

  private firstFitFrom(place: number, now: number): Step | null {
    for (let ahead = 0; ahead < this.steps.length; ahead += 1) {
      const step = this.steps[(place + ahead) % this.steps.length];
      if (step && (this.rests.get(step.look)?.until ?? 0) <= now) return step;
    }
    return null;
  }

  private layerFor(step: Step | null): Layer {
    this.keys += 1;
    const programme_id = step ? (this.programme?.id ?? null) : null;
    return { key: this.keys, programme_id, step, state: step ? 'loading' : 'ready' };
  }

  private update(): void {
    const now = performance.now();
    const { shown } = this.scene;
    const placed = this.steps[this.place];
    const current = placed && this.draws(shown, placed) ? placed : null;
    // An edit may have changed its duration.
    if (shown && current) shown.step = current;
    const wanted = this.firstFitFrom(current ? this.place + 1 : this.place, now);
    const due = current ? this.shownAt + current.slot.duration_s * 1000 : now;
    // Something that follows itself stays as it is, unless it is a video and must start again.
    const stays = this.draws(shown, wanted) && wanted?.content.kind !== 'video';

    let next: Layer | null = null;
    if (!stays && now >= due - PREPARE_MS) {
      next = this.draws(this.scene.next, wanted) ? this.scene.next : this.layerFor(wanted);
    }

    if (next?.state === 'ready' && now >= due) {
      if (current) this.rests.delete(current.look);
      if (wanted) this.place = this.steps.indexOf(wanted);
      this.shownAt = now;
      this.fadeMs = current && this.programme?.transition === 'fade' ? FADE_MS : 0;
      // A layer that was never painted can cover nothing.
      const leaving = this.paintedAt === null ? this.scene.leaving : shown;
      this.paintedAt = null;
      this.publish({ shown: next, next: null, leaving, fading: false });
      this.update();
      return;
    }

    const fadeEnd = (this.paintedAt ?? Infinity) + this.fadeMs;
    const leaving = now < fadeEnd ? this.scene.leaving : null;
    this.publish({ shown, next, leaving, fading: leaving !== null && this.paintedAt !== null });
    const restEnds = [...this.rests.values()].map((rest) => rest.until);
    const wake = Math.min(
      ...[fadeEnd, due - PREPARE_MS, due, ...restEnds].filter((instant) => instant > now),
    );
    clearTimeout(this.timer);
    if (wake < Infinity) this.timer = setTimeout(() => this.update(), Math.ceil(wake - now));
  }

  private publish(scene: Scene): void {
    const parts = ['shown', 'next', 'leaving', 'fading'] as const;
    if (parts.every((part) => scene[part] === this.scene[part])) return;
    this.scene = scene;
    this.onScene(scene);
  }
}
