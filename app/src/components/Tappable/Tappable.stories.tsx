import type { JSX } from 'react';
import { Block } from '../Group/Block';
import { Tappable } from './Tappable';
import { Text } from '../Text/Text';
import { toast } from '../Toast/toast';

export default { title: 'Tappable' };

export function AroundText(): JSX.Element { return <Block><Tappable feedback="highlight" onPress={() => toast('Pressed')}><Text>Press me</Text></Tappable></Block>; }
