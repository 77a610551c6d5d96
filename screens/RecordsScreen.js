import { useState } from 'react';

import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import IconTile from '../components/common/IconTile';
import ListRow from '../components/common/ListRow';
import QueryList from '../components/common/QueryList';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import SearchField from '../components/common/SearchField';
import TabHeader from '../components/common/TabHeader';
import TimezoneNote from '../components/readings/TimezoneNote';
import FeverChartCard from '../components/records/FeverChartCard';
import RecordFilters from '../components/records/RecordFilters';
import RecordRow from '../components/records/RecordRow';
import { useRecords } from '../hooks/useRecords';
import { useRefreshWhileVisible } from '../hooks/useRefreshWhileVisible';
import { useSearchText } from '../hooks/useSearchText';
import { useToday } from '../hooks/useToday';
import { formatDayHeading } from '../utils/dateFormat';
import { DEFAULT_PERIOD, describeChart, limitRange } from '../utils/recordsPeriod';

const DEFAULT_FILTERS = {
  period: DEFAULT_PERIOD,
  group: null,
  isFever: false,
  isProxy: false,
  deleted: false,
};

const renderRow = ({ item }) => <RecordRow reading={item} />;

const RecordsScreen = ({ navigation }) => {
  const today = useToday();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const { search, searchFieldProps } = useSearchText();
  const records = useRecords({ ...filters, search });
  const { query, listRange, chartRange, totalsByDate } = records;
  useRefreshWhileVisible(query.refetch);

  const { period, group } = filters;
  const singleDate = listRange.from === listRange.to ? listRange.from : undefined;
  const isFiltered = filters !== DEFAULT_FILTERS || Boolean(search);

  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  const handleSelectDate = (date) =>
    changeFilters({
      period: { ...period, selectedDate: date === period.selectedDate ? undefined : date },
    });

  const handleClearFilters = () => {
    setFilters(DEFAULT_FILTERS);
    searchFieldProps.onChangeText('');
  };

  const handleExport = () =>
    navigation.navigate('ExportReport', { ...limitRange(listRange, today), groupId: group?.id });

  const handleOpenUnmeasured = () =>
    navigation.navigate('OrganisationRoster', {
      date: singleDate,
      groupId: group?.id,
      groupName: group?.name,
      filter: 'unmeasured',
    });

  const header = (
    <>
      <SearchField {...searchFieldProps} placeholder="Search by name or number" />
      <RecordFilters filters={filters} onChange={changeFilters} />
      {!records.hasTotalsFailed && (
        <FeverChartCard
          range={chartRange}
          totalsByDate={totalsByDate}
          caption={describeChart({ listRange, chartRange, totalsByDate, today })}
          selectedDate={singleDate}
          onSelectDate={handleSelectDate}
        />
      )}
      {singleDate && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="time" tone="warning" />}
            title={singleDate === today ? 'Who has not measured' : 'Who was not measured'}
            subtitle={formatDayHeading(singleDate, today)}
            hasChevron
            onPress={handleOpenUnmeasured}
          />
        </RowGroup>
      )}
      <TimezoneNote />
    </>
  );

  const empty = isFiltered ? (
    <EmptyState
      isCompact
      icon="search-outline"
      title="No readings match"
      message="Try other dates or fewer filters."
      actionLabel="Clear filters"
      onAction={handleClearFilters}
    />
  ) : (
    <EmptyState
      isCompact
      icon="thermometer-outline"
      title="No recent readings"
      message="Readings appear here as soon as someone records one."
      actionLabel="Record temperature"
      onAction={() => navigation.navigate('RecordTemperature')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Records"
          action={
            <Button
              isSmall
              variant="tonal"
              icon="download-outline"
              label="Export"
              onPress={handleExport}
            />
          }
        />
      }
    >
      <QueryList
        query={query}
        sections={records.sections}
        renderItem={renderRow}
        header={header}
        empty={empty}
      />
    </Screen>
  );
};

export default RecordsScreen;
