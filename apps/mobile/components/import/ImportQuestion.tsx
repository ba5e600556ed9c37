import { type PriceListQuestion, withAnswer } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { TopBar } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { forwardArrow, PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PriceListImport, Source } from '@/hooks/use-price-list';
import { ImportStatus } from './ImportStatus';
import { SheetPicture } from './SheetPicture';

interface Props {
  importer: PriceListImport;
  source: Source;
  question: PriceListQuestion;
}

/** No answer is chosen beforehand: a guess that one tap accepts is still a guess. */
export function ImportQuestion({ importer, source: { list, query }, question }: Props) {
  const [chosen, setChosen] = useState<number>();
  const { questions = [] } = list;
  const place = { number: questions.indexOf(question) + 1, count: questions.length };

  return (
    <Screen
      footer={
        <>
          <ImportStatus importer={importer} />
          <PillButton
            label={t('import.answer')}
            trailing={forwardArrow}
            disabled={chosen === undefined}
            onPress={() => chosen !== undefined && importer.remap(withAnswer(query, question, chosen))}
          />
        </>
      }
    >
      <TopBar
        title={place.count > 1 ? t('import.questionOf', place) : t('import.question')}
        onBack={() => importer.setIsOpen(false)}
      />
      <ScreenScroll>
        <Text variant="title" role="heading" aria-level={2}>
          {question.text}
        </Text>
        <SheetPicture picture={question.picture} chosen={question.kind === 'price' ? chosen : undefined} />
        <View role="radiogroup" aria-label={question.text}>
          <RowsCard>
            {question.options.map(({ value, label, samples }) => (
              <ListRow
                key={value}
                role="radio"
                aria-checked={value === chosen}
                haptic="select"
                title={label}
                detail={samples.join('  ·  ')}
                leading={
                  <Icon
                    name={value === chosen ? 'check-circle' : 'circle'}
                    size={22}
                    tone={value === chosen ? 'text' : 'secondary'}
                  />
                }
                onPress={() => setChosen(value)}
              />
            ))}
          </RowsCard>
        </View>
      </ScreenScroll>
    </Screen>
  );
}
