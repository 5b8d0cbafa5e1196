import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { codeRule } from '../../utils/fieldRules';

const codeSchema = z.object({ code: codeRule });

/** A form whose only field is `code`. */
export function useCodeForm(code = '') {
  return useForm({ values: { code }, resolver: zodResolver(codeSchema) });
}
