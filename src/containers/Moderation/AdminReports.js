import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useOpenReports } from '../../store/reports';
import ReportCard from './ReportCard';

const AdminReports = () => {
  const query = useOpenReports();
  return (
    <Screen title="Reports">
      <QueryList
        query={query}
        hasCards
        renderItem={report => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title="No open reports"
            message="When someone reports an action, an event or a person, it appears here."
          />
        }
      />
    </Screen>
  );
};

export default AdminReports;
