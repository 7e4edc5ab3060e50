import type { ReactNode } from 'react';
import './parts.css';

interface CardProps {
  title: string;
  /** Shown at the end of the title's line. */
  reading?: string | undefined;
  children: ReactNode;
}

export function Card({ title, reading, children }: CardProps): ReactNode {
  return (
    <section className="dev-card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <span>{reading}</span>
      </header>
      {children}
    </section>
  );
}

interface SelectProps {
  label: string;
  value: string;
  onChange(value: string): void;
  children: ReactNode;
}

export function Select({ label, value, onChange, children }: SelectProps): ReactNode {
  return (
    <label className="dev-field">
      <span>{label}</span>
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {children}
      </select>
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: [value: Value, label: string][];
  onChange(value: Value): void;
}

export function Choice<Value>({ label, value, options, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <div className="dev-field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="dev-choice">
        {options.map(([option, text]) => (
          <button key={text} aria-pressed={option === value} onClick={() => onChange(option)}>
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
