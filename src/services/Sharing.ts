export interface Sharing {
  copyText(text: string): void;
  /** Opens the share sheet with `FileStore` files and no text. Android cannot report `cancelled`. */
  shareFiles(paths: string[]): Promise<'shared' | 'cancelled'>;
}
