/** A seeded sequence of random numbers (mulberry32). The same `key` gives the same sequence. */
export class Random {
  private state = 0

  constructor(key: string) {
    for (const character of key) this.state = Math.imul(this.state ^ character.charCodeAt(0), 0x01000193)
  }

  /** Uniform from `min`, included, to `max`, excluded. */
  getUniform(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1)
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61)
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32
  }

  /** Approximately normal, and never more than 3 deviations from `mean`. */
  getNormal(mean: number, deviation: number): number {
    return mean + deviation * (this.getUniform(-1) + this.getUniform(-1) + this.getUniform(-1))
  }

  getBoolean(probability: number): boolean {
    return this.getUniform() < probability
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getUniform(0, items.length))]
  }
}
