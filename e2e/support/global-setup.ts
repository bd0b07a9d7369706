import { executeSql } from './database';

export default function createNeighborhoodSequence() {
  executeSql('CREATE SEQUENCE IF NOT EXISTS e2e_neighborhood_index');
}
