// One news story or social post: its picture beside its words, or above them in portrait.
import type { VNode } from 'preact';
import { ago } from '../kit/age';
import type { Box } from '../kit/box';
import { FitText } from '../kit/FitText';
import { Column, Split } from '../kit/Flex';
import { PageMarks } from '../kit/PageMarks';
import { itemAt, useTurn, type Showing } from '../kit/paging';
import { paint } from '../kit/themes';
import { Picture } from './Picture';
import type { Story } from './stories';

type StoryCardProps = {
  view: Showing & { config: { seconds: number } };
  box: Box;
  stories: Story[];
  bold?: boolean;
};

export function StoryCard({ view, box, stories, bold }: StoryCardProps): VNode | null {
  const turn = useTurn(view, view.config.seconds);
  const story = itemAt(stories, turn);
  if (!story) return null;
  const { unit, shape } = box;
  const byline = [story.by, story.at && ago(story.at, view.now)].filter(Boolean).join(' · ');

  return (
    <Split box={box}>
      {story.picture && (
        <Picture
          src={story.picture}
          size={shape === 'strip' ? box.height * 1.5 : undefined}
          style={{ borderRadius: unit * 1.5 }}
        />
      )}
      <Column grow={1.15}>
        <FitText max={unit * (story.picture ? 9 : 12)} bold={bold}>
          <div
            style={{
              marginBottom: '0.6em',
              fontSize: '0.55em',
              fontWeight: 700,
              color: paint('accent'),
            }}>
            {byline}
          </div>
          {story.text}
          {story.detail && box.height > unit * 60 && (
            <div
              style={{ marginTop: '0.7em', fontSize: '0.58em', fontWeight: 400, lineHeight: 1.3 }}>
              {story.detail}
            </div>
          )}
        </FitText>
        <PageMarks box={box} turn={turn} count={stories.length} />
      </Column>
    </Split>
  );
}
