import { fields, ROLES } from '@fullchair/domain';
import { t } from 'i18next';
import { z } from 'zod';

export const nameForm = z.object({ displayName: fields.personName });

export const aboutYouForm = nameForm.extend({
  activeRole: z
    .enum(ROLES)
    .optional()
    .refine(Boolean, { error: () => t('welcome.pickRole') }),
});
