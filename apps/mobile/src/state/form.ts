import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  useForm as useHookForm,
} from 'react-hook-form';
import * as v from 'valibot';
import { revealFault } from '../ui/faults';
import { useAction } from './action';

/** The first message in a field's errors, which nest when the field is a list or an object. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}

export type Form<Values extends FieldValues> = ReturnType<typeof useForm<Values>>;

/** A form checked by a valibot schema. For anything that the user would hate to retype, use `useDraftForm`. */
export function useForm<Values extends FieldValues>(schema: v.GenericSchema, initial: Values) {
  const hookForm = useHookForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    // Raw, so that values outside the schema, such as the share switch, reach the save.
    resolver: valibotResolver(schema as v.GenericSchema<Values>, undefined, { raw: true }) as Resolver<Values>,
  });
  const action = useAction();
  const values = hookForm.watch();
  const { errors, isSubmitted, submitCount } = hookForm.formState;
  // An effect, so that the errors are drawn and any folded field is open by then.
  useEffect(() => {
    if (submitCount > 0) revealFault();
  }, [submitCount]);

  function set<Name extends keyof Values & string>(name: Name, value: Values[Name] | null) {
    hookForm.setValue(name as string as Path<Values>, value as never);
    // The whole form, since a rule can span fields.
    if (isSubmitted) void hookForm.trigger();
  }

  /** Spread onto a field from `ui/`. */
  const field = <Name extends keyof Values & string>(name: Name) => ({
    value: values[name],
    error: firstMessage(errors[name]),
    onChange: (value: Values[Name] | null) => set(name, value),
  });

  const invalid = Object.keys(errors).length > 0;
  return {
    values,
    set,
    hookForm,
    busy: action.busy,
    /** For the page's footer. */
    error: action.error ?? (invalid ? `Not saved. ${firstMessage(errors)}` : undefined),
    setError: action.setError,
    /** The error at a path inside a field, such as `answers.litres`. */
    errorAt: (path: string) => firstMessage(get(errors, path)),
    hasError: (...names: (keyof Values)[]) => names.some((name) => name in errors),
    field,
    /** `field`, for a choice that can be cleared. */
    optional: <Name extends keyof Values & string>(name: Name) => ({ ...field(name), onClear: () => set(name, null) }),
    /** Calls `accept` when the values are valid. If it throws, the message becomes `error` and the values stay. */
    submit(accept: (valid: Values) => Promise<unknown>) {
      const typed = { ...hookForm.getValues() };
      // handleSubmit redraws the whole form before it calls back, so it is used only to show errors.
      return action.run(v.is(schema, typed as unknown) ? () => accept(typed) : hookForm.handleSubmit(accept));
    },
  };
}
