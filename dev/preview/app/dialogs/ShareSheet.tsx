interface ShareSheetProps {
  files: { name: string; url: string }[];
  copiedText: string | null;
  onClose(result: 'shared' | 'cancelled'): void;
}

export function ShareSheet({ files, copiedText, onClose }: ShareSheetProps) {
  return (
    <div className="system-backdrop">
      <div className="system-sheet" role="dialog" aria-label="Share sheet">
        <header>
          <h2>{files.length === 1 ? '1 item' : `${files.length} items`}</h2>
          <button type="button" onClick={() => onClose('cancelled')}>
            Cancel
          </button>
        </header>
        <div className="system-files">
          {files.map(({ name, url }) => (
            <figure key={name}>
              {name.endsWith('.mp4') ? (
                <video src={url} autoPlay loop muted />
              ) : (
                <img src={url} alt={name} />
              )}
              <figcaption>{name}</figcaption>
            </figure>
          ))}
        </div>
        {copiedText !== null && (
          <label className="system-clipboard">
            Clipboard
            <textarea value={copiedText} readOnly />
          </label>
        )}
        <button type="button" className="system-action" onClick={() => onClose('shared')}>
          Share
        </button>
      </div>
    </div>
  );
}
