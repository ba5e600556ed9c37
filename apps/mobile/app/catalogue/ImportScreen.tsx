import { useEffect, useState } from 'react';
import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportQuestion } from '@/components/import/ImportQuestion';
import { ImportStart } from '@/components/import/ImportStart';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePriceList } from '@/hooks/use-price-list';
import { useStack } from '@/hooks/use-stack';
import { useUnloadGuard } from '@/hooks/use-unload-guard';

export function ImportScreen() {
  const navigation = useStack();
  const importer = usePriceList();
  const { source, isOpen, setIsOpen } = importer;
  const [pasted, setPasted] = useState('');
  const [isDone, setIsDone] = useState(false);

  // Android's and the browser's Back go to the first step.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isOpen || isDone || event.defaultPrevented) return;
        event.preventDefault();
        setIsOpen(false);
      }),
    [navigation, isOpen, isDone, setIsOpen],
  );
  useUnloadGuard(isOpen && !isDone);
  useLeaveGuard(!isOpen && (pasted !== '' || source !== null));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [navigation, isDone]);

  if (!source || !isOpen) return <ImportStart importer={importer} pasted={pasted} onPaste={setPasted} />;
  const question = source.list.questions?.find(({ answer }) => answer === null);
  if (!question) return <ImportPreview importer={importer} source={source} onDone={() => setIsDone(true)} />;
  return (
    <ImportQuestion
      key={`${question.kind}/${question.table}`}
      importer={importer}
      source={source}
      question={question}
    />
  );
}
