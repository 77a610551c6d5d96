import AppText from '../components/common/AppText';
import DetailRow from '../components/common/DetailRow';
import Icon from '../components/common/Icon';
import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionHeader from '../components/common/SectionHeader';
import useSnackbar from '../components/common/useSnackbar';
import GuidanceSection from '../components/guidance/GuidanceSection';
import Banner from '../components/status/Banner';
import {
  FEVER_DEFINITION,
  GUIDANCE_AUTHORITY,
  GUIDANCE_SECTIONS,
  GUIDANCE_SOURCES,
  MEDICAL_DISCLAIMER,
} from '../data/guidance';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useMe } from '../hooks/useMe';
import { formatTemperature } from '../utils/temperature';

const GuidanceScreen = () => {
  const { organisation } = useMe();
  const { links } = useDeviceServices();
  const { showSnackbar } = useSnackbar();

  const handleOpenSource = (url) =>
    links.openUrl(url).catch(() => showSnackbar('This phone could not open the link.'));

  return (
    <Screen header={<ScreenHeader title="Fever guidance" />}>
      <AppText variant="small" tone="secondary">
        {`Based on guidance from the ${GUIDANCE_AUTHORITY}.`}
      </AppText>
      <RowGroup>
        <DetailRow
          label={FEVER_DEFINITION.label}
          value={formatTemperature(FEVER_DEFINITION.valueC)}
        />
        <DetailRow
          label={organisation.isPersonal ? 'Your own threshold' : 'Your organisation’s threshold'}
          value={formatTemperature(organisation.feverThresholdC)}
        />
      </RowGroup>
      {GUIDANCE_SECTIONS.map((section) => (
        <GuidanceSection key={section.title} section={section} />
      ))}
      <SectionHeader title="Sources" />
      <RowGroup>
        {GUIDANCE_SOURCES.map(({ title, site, url }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            subtitle={site}
            trailing={<Icon name="open-outline" tone="primary" />}
            onPress={() => handleOpenSource(url)}
          />
        ))}
      </RowGroup>
      <Banner message={MEDICAL_DISCLAIMER} />
    </Screen>
  );
};

export default GuidanceScreen;
