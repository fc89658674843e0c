import { Waiting } from './Spinner.stories';
import { renderPart } from '../../../test/render';
import { screen } from '@testing-library/react-native';

test('it has a name', async () => { await renderPart(<Waiting />); expect(screen.getByLabelText('Loading')).toBeOnTheScreen(); });
