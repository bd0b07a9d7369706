import { executeSql } from './database';

export default function createNeighbourhoodSequence() {
  executeSql('CREATE SEQUENCE IF NOT EXISTS e2e_neighbourhood_index');
}
