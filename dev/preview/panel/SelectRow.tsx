interface SelectRowProps {
  label: string;
  /** The label of each value. */
  options: Record<string, string>;
  value: string;
  onChange(value: string): void;
}

export function SelectRow(props: SelectRowProps) {
  return (
    <label className="row">
      {props.label}
      <select value={props.value} onChange={({ target }) => props.onChange(target.value)}>
        {Object.entries(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
