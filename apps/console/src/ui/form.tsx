import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** A form that is checked by the schema that the server checks it with. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  onValid: (values: Output) => void;
  className?: string;
  children: ReactNode;
}

export function Form<Input extends FieldValues, Output>({
  form,
  onValid,
  className = 'stack',
  children,
}: FormProps<Input, Output>): ReactNode {
  return (
    <FormProvider {...form}>
      <form noValidate className={className} onSubmit={form.handleSubmit((values) => onValid(values))}>
        {children}
      </form>
    </FormProvider>
  );
}
