export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  count?: number;
}

/** One of several. `label` names the whole group. */
export interface Choice<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
