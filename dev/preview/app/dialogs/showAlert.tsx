import { showDialog } from './showDialog';

interface Alert<Choice extends string> {
  title: string;
  message: string;
  /** The label of each button. */
  choices: Record<Choice, string>;
}

export function showAlert<Choice extends string>({ title, message, choices }: Alert<Choice>) {
  return showDialog<Choice>((close) => (
    <div className="system-backdrop">
      <div className="system-alert" role="alertdialog" aria-label={title}>
        <h2>{title}</h2>
        <p>{message}</p>
        {(Object.keys(choices) as Choice[]).map((choice) => (
          <button key={choice} type="button" onClick={() => close(choice)}>
            {choices[choice]}
          </button>
        ))}
      </div>
    </div>
  ));
}
