import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ROLE_LABELS } from '../../data/labels';
import { useReadingContext } from '../../hooks/useReadingContext';
import { selectNowMs } from '../../store/deviceSlice';
import { spacing } from '../../theme/tokens';
import { describeMemberDay } from '../../utils/memberStatus';
import { formatReferenceNumber } from '../../utils/rosterText';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SkeletonRows from '../common/SkeletonRows';
import useIsTextEnlarged from '../common/useIsTextEnlarged';
import AbsenceSheet from '../roster/AbsenceSheet';
import Pill from '../status/Pill';

// A longer name is set smaller, so that it does not push the status off a small screen.
const MAX_TITLE_LENGTH = 24;

/** Who a person is and their status today, with the way to mark them absent while `isActive`. */
const MemberOverview = ({ person, day, isActive, isLoading }) => {
  const context = { ...useReadingContext(), nowMs: useSelector(selectNowMs) };
  const isTextEnlarged = useIsTextEnlarged();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { pill, title, details } = describeMemberDay(day, context);

  const absenceButton = (
    <Button
      isSmall
      variant="tonal"
      label={day.absence ? 'Change' : 'Mark away'}
      aria-label={day.absence ? 'Change days away' : undefined}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <>
      <View style={styles.identity}>
        {!isTextEnlarged && <Avatar name={person.name} size={56} />}
        <View style={styles.heading}>
          <View style={styles.text}>
            <AppText
              role="heading"
              variant={person.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            >
              {person.name}
            </AppText>
            <AppText variant="small" tone="secondary">
              {joinDetails(
                ROLE_LABELS[person.role],
                person.groupName,
                formatReferenceNumber(person),
              )}
            </AppText>
          </View>
          {pill && <Pill {...pill} />}
        </View>
      </View>
      {isLoading && !day.isKnown ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <RowGroup>
          <ListRow title={title} subtitle={details} action={isActive && absenceButton} />
        </RowGroup>
      )}
      <AbsenceSheet
        person={person}
        absence={day.absence}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});

export default MemberOverview;
