import { Badge } from './Badge';
import { renderPart } from '../../../test/render';
import { screen } from '@testing-library/react-native';

test('a status is a word, not only a colour', async () => { await renderPart(<Badge label="Failed" tone="danger" />); expect(screen.getByText('Failed')).toHaveStyle({ color: '#C9281C' }); });
