import type { PublicProposal } from '@sales-proposal/core';
import type { WrittenDates } from '../page-data';
import type { Words } from '../words';
import { fill, joinParts } from '../words/fill';
import { Facts } from './facts';

type Project = Pick<PublicProposal, 'title' | 'clientName' | 'clientCompany' | 'location'>;

export const clientOf = (project: Project) => joinParts([project.clientName, project.clientCompany]);

export function Hero({ project, dates, words }: { project: Project; dates: WrittenDates; words: Words }) {
  const client = clientOf(project);
  return (
    <div class="hero">
      <div class="column">
        <h1 key={project.title}>{project.title || words.proposal}</h1>
        {client && <p key={`for ${client}`}>{fill(words.preparedFor, { client })}</p>}
        <Facts
          facts={[
            [words.eventDate, dates.eventDate],
            [words.location, project.location],
            [words.validUntil, dates.validUntil],
          ]}
        />
      </div>
    </div>
  );
}
