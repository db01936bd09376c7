import {
  MAX_LENGTHS,
  MAX_SIGNATURE_LENGTH,
  SIGNATURE_BOX,
  TYPED_SIGNATURE,
  typedSignature,
} from '@fullchair/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Field } from '@/components/field';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { TextField } from '@/components/text-field';
import { useColors } from '@/hooks/common/use-colors';
import type { Bound } from '@/hooks/common/use-schema-form';

const { width, height } = SIGNATURE_BOX;

export function Signature({ label, value }: { label: string; value: string }): ReactNode {
  const { ink } = useColors();
  const typed = typedSignature(value);
  if (typed !== null) return <Text variant="heading">{typed}</Text>;
  return (
    <View role="img" aria-label={label} style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={value}
          stroke={ink}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

function SignaturePad({
  label,
  value,
  onChange,
  error,
}: Bound<string> & { label: string }): ReactNode {
  const [scale, setScale] = useState(1);
  // The form gets the drawing only when the finger lifts, so that it isn't redrawn at every point.
  const [drawing, setDrawing] = useState({ path: value, isDone: false });
  const formatPoint = ({ x, y }: { x: number; y: number }): string =>
    [Math.min(x * scale, width), Math.min(y * scale, height)]
      .map((at) => Math.max(0, Math.round(at)))
      .join(' ');

  const commitPath = useEffectEvent(
    (path: string) => path.length <= MAX_SIGNATURE_LENGTH && onChange(path),
  );
  useEffect(() => void (drawing.isDone && commitPath(drawing.path)), [drawing]);
  const addSegment = (segment: string): void =>
    setDrawing(({ path }) => ({ path: path + segment, isDone: false }));

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((touch) => addSegment(`M${formatPoint(touch)}`))
    .onUpdate((touch) => addSegment(`L${formatPoint(touch)}`))
    .onFinalize(() => setDrawing(({ path }) => ({ path, isDone: true })));

  // On Android, a gesture inside a modal needs its own root view.
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={panGesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setScale(width / nativeEvent.layout.width)}
          className={`rounded-control border border-dashed ${error ? 'border-bad' : 'border-field'}`}
        >
          <Signature label={label} value={drawing.isDone ? value : drawing.path} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

export function SignatureField(field: Bound<string> & { label: string }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = field;
  const typed = typedSignature(value);
  const [clearCount, setClearCount] = useState(0);
  const clearPad = (): void => {
    setClearCount(clearCount + 1);
    onChange('');
  };
  return (
    <View>
      {typed === null ? (
        <Field {...field}>
          <SignaturePad key={clearCount} {...field} />
        </Field>
      ) : (
        <TextField
          {...field}
          value={typed}
          onChange={(name) => onChange(TYPED_SIGNATURE + name)}
          hint={t('forms.typedHint')}
          maxLength={MAX_LENGTHS.personName}
        />
      )}
      <View className="flex-row justify-between">
        <TextButton
          label={typed === null ? t('forms.typeInstead') : t('forms.drawInstead')}
          onPress={() => onChange(typed === null ? TYPED_SIGNATURE : '')}
        />
        {typed === null && <TextButton label={t('common.clear')} onPress={clearPad} />}
      </View>
    </View>
  );
}
