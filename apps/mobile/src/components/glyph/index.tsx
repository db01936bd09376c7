import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/common/use-colors';
import bank from '@assets/glyphs/bank.png';
import barber from '@assets/glyphs/barber.png';
import calendar from '@assets/glyphs/calendar.png';
import card from '@assets/glyphs/card.png';
import clients from '@assets/glyphs/clients.png';
import esthetician from '@assets/glyphs/esthetician.png';
import forms from '@assets/glyphs/forms.png';
import hairstylist from '@assets/glyphs/hairstylist.png';
import hourglass from '@assets/glyphs/hourglass.png';
import place from '@assets/glyphs/location.png';
import makeup_artist from '@assets/glyphs/makeup-artist.png';
import massage_therapist from '@assets/glyphs/massage-therapist.png';
import messages from '@assets/glyphs/messages.png';
import nail_tech from '@assets/glyphs/nail-tech.png';
import passkey from '@assets/glyphs/passkey.png';
import photos from '@assets/glyphs/photos.png';
import search from '@assets/glyphs/search.png';
import services from '@assets/glyphs/services.png';
import sparkles from '@assets/glyphs/sparkles.png';
import tattoo_artist from '@assets/glyphs/tattoo-artist.png';
import trainer from '@assets/glyphs/trainer.png';

const GLYPHS = {
  ...{
    barber,
    hairstylist,
    nail_tech,
    esthetician,
    makeup_artist,
    massage_therapist,
    tattoo_artist,
    trainer,
  },
  ...{
    bank,
    calendar,
    card,
    clients,
    forms,
    hourglass,
    messages,
    passkey,
    photos,
    place,
    search,
    services,
    sparkles,
  },
};

export type GlyphName = keyof typeof GLYPHS;

export function Glyph({ name, size }: { name: GlyphName; size: number }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={GLYPHS[name]}
      tintColor={useColors().brand}
      style={{ width: size, height: size }}
    />
  );
}
