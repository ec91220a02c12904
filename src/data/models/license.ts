export interface LicenseGroup {
  /** The SPDX identifier. */
  id: string
  text: string
  /** The packages under this license, grouped by their copyright notice. */
  notices: {copyright: string; names: string[]}[]
}
