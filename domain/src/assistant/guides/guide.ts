export interface Guide {
  title: string;
  /** Patterns that must all be found in the normalized question. */
  about: string[];
  steps: string[];
  next: string;
  link: string;
}
