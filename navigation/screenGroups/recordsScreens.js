import ExportReportScreen from '../../screens/ExportReportScreen';
import OrganisationRosterScreen from '../../screens/OrganisationRosterScreen';

export const recordsScreens = {
  OrganisationRoster: OrganisationRosterScreen,
  ExportReport: ExportReportScreen,
};
