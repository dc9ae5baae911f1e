import type { FieldValues } from 'react-hook-form';
import type { Form } from './form';

type Line<Values, Name extends keyof Values> = NonNullable<Values[Name]> extends readonly (infer Item)[] ? Item : never;

/** A form's list of small objects, such as the follow-ups inside an engagement, with a binding for each of their fields. */
export function linesOf<Values extends FieldValues, Name extends keyof Values & string>(
  form: Pick<Form<Values>, 'values' | 'set' | 'errorAt'>,
  name: Name,
) {
  type Item = Line<Values, Name>;
  const items: Item[] = form.values[name] ?? [];
  const replace = (next: Item[]) => form.set(name, next as Values[Name]);
  return {
    add: (item: Item) => replace([...items, item]),
    lines: items.map((item, index) => ({
      item,
      /** Counted from 1. Lines hold no state of their own, so it also serves as their key. */
      number: index + 1,
      remove: () => replace(items.filter((_, other) => other !== index)),
      field: <Key extends keyof Item & string>(key: Key) => ({
        value: item[key],
        error: form.errorAt(`${name}.${index}.${key}`),
        onChange: (value: Item[Key] | null) =>
          replace(
            items.map((each, other) => (other === index ? ({ ...(each as object), [key]: value } as Item) : each)),
          ),
      }),
    })),
  };
}
