/** Turns one measured moment into posts. */
export interface Curator {
  readonly usesModel: boolean;
}
