import type {Clock} from '@service/clock/Clock'

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  private time: number

  constructor(time: number) {
    this.time = time
  }

  now(): number {
    return this.time
  }

  setTime(time: number): void {
    this.time = time
  }

  advance(durationMs: number): void {
    this.time += durationMs
  }
}
