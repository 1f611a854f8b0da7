export interface NamedLink {
  name: string;
  url: string;
}

export interface LicenseNotice extends NamedLink {
  /** The packages that share this notice. */
  packageNames: string[];
  /** An SPDX expression. */
  license: string;
  /** Null when the packages are published without a licence file. */
  text: string | null;
}
