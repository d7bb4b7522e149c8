import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';

export const TitledCard = ({ testID, title, children }) => (
  <Card testID={testID} className="p-4">
    <AppText role="heading" variant="heading" className="mb-3">
      {title}
    </AppText>
    {children}
  </Card>
);
