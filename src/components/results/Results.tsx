import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Appear,
  AutomaticNote,
  Button,
  Header,
  ListGroup,
  Notice,
  Screen,
  useAnnouncement,
} from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useSelection } from '@/hooks/useSelection';
import type { Comparison } from '@/types';

import { FacesLink } from './FacesLink';
import { MyPickCard } from './MyPickCard';
import { RankedRow } from './RankedRow';
import { ShareActions } from './ShareActions';
import { ShareIconButton } from './ShareIconButton';
import { WinnerCard } from './WinnerCard';

export function Results({ comparison, isSaved }: { comparison: Comparison; isSaved: boolean }) {
  const { t } = useTranslation();
  const { isTextLarge } = useAppSize();
  const selection = useSelection();
  const [winner, ...others] = comparison.photos;
  const myPick = others.find(({ id }) => id === comparison.myPickPhotoId);

  useAnnouncement(
    t('results.announcement', {
      position: winner.pickNumber,
      total: comparison.photoCount,
      verdict: t(`verdict.${winner.verdict}`),
      score: winner.score,
      reason: winner.reason,
    }),
  );

  function startNewComparison() {
    selection.clear();
    router.dismissTo('/');
    router.push('/picker');
  }

  // In large text a footer would cover a third of a small screen, so the actions scroll with the content
  // and the header gets a share button.
  const shareActions = <ShareActions photo={winner} label={t('results.shareWinner')} />;
  const headerAction = isTextLarge && <ShareIconButton photo={winner} label={t('results.shareWinner')} />;

  return (
    <Screen
      header={<Header title={t('results.title')} action={headerAction} />}
      footer={!isTextLarge && shareActions}
    >
      {!isSaved && (
        <Notice
          icon="alert-circle-outline"
          title={t('results.notSavedTitle')}
          message={t('results.notSaved')}
        />
      )}
      {myPick && <MyPickCard photo={myPick} />}
      <Appear>
        <WinnerCard comparison={comparison} />
      </Appear>
      {isTextLarge && shareActions}
      <FacesLink comparison={comparison} />
      <ListGroup title={t('results.others')}>
        {others.map((photo) => (
          <RankedRow key={photo.id} photo={photo} isMyPick={photo === myPick} />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="add"
        label={t('results.newComparison')}
        onPress={startNewComparison}
      />
      <AutomaticNote />
    </Screen>
  );
}
