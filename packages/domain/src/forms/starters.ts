import type { Trade } from '../trades';
import type { FieldType, FormField, FormKind } from './answers';

type Question = [type: FieldType, label: string, options?: string[]];

interface StarterForm {
  kind: FormKind;
  name: string;
  intro: string;
  fields: FormField[];
}

const ALLERGIES: Question = ['text', 'Any allergies or sensitivities?'];

const INTAKE: Record<Trade, Question[]> = {
  barber: [
    ['text', 'What cut are you after?'],
    ['choice', 'When was your last cut?', ['Under 2 weeks', '2 to 6 weeks', 'Longer']],
    ['yes_no', 'Do you get razor bumps or irritation?'],
  ],
  hairstylist: [
    ['choice', 'How would you describe your hair?', ['Straight', 'Wavy', 'Curly', 'Coily']],
    ['yes_no', 'Have you used box dye, bleach or henna in the last year?'],
    ['text', 'What would you like to change?'],
    ALLERGIES,
  ],
  nail_tech: [
    ['choice', 'What is on your nails now?', ['Nothing', 'Polish', 'Gel', 'Acrylic']],
    ['choice', 'Which shape do you like?', ['Round', 'Square', 'Almond', 'Coffin']],
    ALLERGIES,
  ],
  esthetician: [
    ['choice', 'How does your skin usually feel?', ['Dry', 'Oily', 'Combination', 'Sensitive']],
    ['yes_no', 'Have you used retinoids or acids in the last week?'],
    ['yes_no', 'Are you pregnant or nursing?'],
    ALLERGIES,
  ],
  makeup_artist: [
    ['text', "What's the occasion?"],
    ['choice', 'Which look is closest?', ['Natural', 'Soft glam', 'Full glam']],
    ['yes_no', 'Do you wear contact lenses?'],
    ALLERGIES,
  ],
  massage_therapist: [
    ['text', 'Where do you feel pain or tension?'],
    ['choice', 'What pressure do you like?', ['Light', 'Medium', 'Firm']],
    ['yes_no', 'Are you pregnant?'],
    ['text', 'Any injuries, surgery or conditions to know about?'],
  ],
  tattoo_artist: [
    ['yes_no', 'Is this your first tattoo?'],
    ['text', 'Where on your body will it go?'],
    ['yes_no', 'Is there a scar or another tattoo there?'],
    ALLERGIES,
  ],
  trainer: [
    ['text', 'What do you want to achieve?'],
    ['choice', 'How often do you train now?', ['Not at all', '1 or 2 days a week', '3 or more']],
    ['yes_no', 'Has a doctor told you to limit exercise?'],
    ['text', 'Any injuries to work around?'],
  ],
};

const TATTOO_CONSENT: Question[] = [
  ['yes_no', 'Do you take blood thinners, or have a bleeding, heart or skin condition?'],
  ['yes_no', 'Are you pregnant or nursing?'],
  ['text', 'Any allergies, such as latex or pigments?'],
];

const TATTOO_TERMS =
  'I am 18 or older, sober, and choosing this tattoo freely. I understand that it is permanent, that infection ' +
  'and allergic reactions are possible, and that I will follow the aftercare I am given.';
const GENERAL_TERMS =
  'I understand the service that I have booked and its risks. I have shared everything about my health that could ' +
  'affect it, and I can ask to stop at any time.';

function toFields(questions: Question[]): FormField[] {
  return questions.map(([type, label, options = []], index) => ({
    id: `q${index + 1}`,
    type,
    label,
    options,
    required: type !== 'text',
  }));
}

export function starterForm(trade: Trade, kind: FormKind): StarterForm {
  if (kind === 'intake')
    return { kind, name: 'Before your visit', intro: '', fields: toFields(INTAKE[trade]) };
  const isTattoo = trade === 'tattoo_artist';
  return {
    kind,
    name: isTattoo ? 'Tattoo consent' : 'Consent',
    intro: isTattoo ? TATTOO_TERMS : GENERAL_TERMS,
    fields: toFields([
      ...(isTattoo ? TATTOO_CONSENT : [ALLERGIES]),
      ['signature', 'Your signature'],
    ]),
  };
}
