import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Mode,
  type Path,
  useForm,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useBusy } from '../useSave';
import { fieldRules, type FieldRules } from './fieldRules';

/**
 * A form whose schema is built from its current text, so that one field's bounds can depend on
 * another's. `parsed` is the result while every field is valid.
 */
export function useSchemaForm<Texts extends FieldValues, Result>(
  initial: Texts,
  schemaFor: (rules: FieldRules, texts: Texts) => z.ZodType<Result>,
  mode: Mode = 'onTouched',
) {
  const wording = useWording();
  const rules = useMemo(() => fieldRules(wording), [wording]);
  const [busy, run] = useBusy();
  const form = useForm<Texts, unknown, Result>({
    mode,
    defaultValues: initial as DefaultValues<Texts>,
    resolver: (texts, context, options) =>
      zodResolver(schemaFor(rules, texts) as z.ZodType<Result, Texts>)(texts, context, options),
  });
  const { control, trigger, getFieldState } = form;
  const { errors, isDirty, dirtyFields } = form.formState;
  const texts = useWatch({ control }) as Texts;
  const result = schemaFor(rules, texts).safeParse(texts);

  // A change in one field can make another one right or wrong.
  const problems = JSON.stringify(result.error?.issues);
  useEffect(() => {
    const judged = (Object.keys(form.getValues()) as Path<Texts>[]).filter((name) => {
      const { isTouched, invalid } = getFieldState(name);
      return isTouched || invalid || (mode === 'all' && form.getValues(name) !== '');
    });
    if (judged.length > 0) void trigger(judged);
  }, [problems, form, mode, getFieldState, trigger]);

  return {
    control: control as unknown as Control<Texts>,
    rules,
    texts,
    parsed: result.data,
    isDirty,
    busy,
    reset: form.reset,
    isChanged: (name: keyof Texts) => name in dirtyFields,
    set: (name: Path<Texts>, value: Texts[keyof Texts]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    hasError: (...names: (keyof Texts)[]) => names.some((name) => name in errors),
    /** Shows every error and moves to the first, or else hands the result on, once. */
    submit: (onValid: (result: Result) => unknown) => run(form.handleSubmit(onValid)),
  };
}

export type SchemaForm<Texts extends FieldValues, Result> = ReturnType<
  typeof useSchemaForm<Texts, Result>
>;
