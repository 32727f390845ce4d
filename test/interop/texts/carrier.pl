# An SMS centre built on Net::SMPP and Perl's own GSM codec. It reads one JSON
# command a line, and prints one JSON event a line.
use strict;
use warnings;
use Encode qw(decode encode);
use IO::Select;
use JSON::PP;
use Net::SMPP;
use Socket qw(IPPROTO_TCP TCP_NODELAY);

$| = 1;
$SIG{PIPE} = 'IGNORE';

my $json     = JSON::PP->new->utf8;
my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, async => 1) or die "listen: $!";
my $select   = IO::Select->new($listener, \*STDIN);
my ($session, %segments, %unanswered, %cut_at);
my ($input, $submit_count) = ('', 0);

sub print_event { print $json->encode({@_}), "\n" }

sub send_delivery {
    my @fields = @_;
    $unanswered{ $session->deliver_sm(@fields, async => 1) } = \@fields;
}

sub close_session {
    $select->remove($session);
    $session->close;
    undef $session;
}

sub handle_bind {
    my ($pdu) = @_;
    $session->bind_transceiver_resp(seq => $pdu->{seq}, system_id => 'perl');
    my @repeated = @unanswered{ sort { $a <=> $b } keys %unanswered };
    %unanswered = ();
    send_delivery(@$_) for @repeated;
    print_event(event => 'bind', map { $_ => $pdu->{$_} } qw(system_id password interface_version));
}

sub handle_submit {
    my ($pdu) = @_;
    my $bytes = $pdu->{short_message};
    my ($reference, $count, $position) = (0, 1, 1);
    ($reference, $count, $position, $bytes) = unpack 'x3 C C C a*', $bytes if $pdu->{esm_class} & 0x40;
    my $is_ucs2 = $pdu->{data_coding} == 8;
    my $key     = "$pdu->{destination_addr}:$reference";
    $segments{$key}[ $position - 1 ] = decode($is_ucs2 ? 'UTF-16BE' : 'gsm0338', $bytes);
    if ($position == $count) {
        print_event(
            event    => 'text',
            from     => "+$pdu->{source_addr}",
            to       => "+$pdu->{destination_addr}",
            text     => join('', @{ delete $segments{$key} }),
            encoding => $is_ucs2 ? 'UCS-2' : 'GSM-7',
            segments => $count,
        );
    }
    return close_session() if $cut_at{ ++$submit_count };

    # Like some carriers, it answers with a hexadecimal id and reports a decimal one.
    $session->submit_sm_resp(seq => $pdu->{seq}, message_id => sprintf('%08X', $submit_count));
    send_delivery(
        source_addr      => $pdu->{destination_addr},
        destination_addr => $pdu->{source_addr},
        esm_class        => 0x04,
        short_message    => sprintf('id:%010d sub:001 dlvrd:001 stat:DELIVRD err:000 text:', $submit_count),
    );
}

sub handle_pdu {
    my $pdu = $session->read_pdu or return close_session();
    my $command = $pdu->explain_cmd;
    handle_bind($pdu)                               if $command eq 'bind_transceiver';
    handle_submit($pdu)                             if $command eq 'submit_sm';
    delete $unanswered{ $pdu->{seq} }               if $command eq 'deliver_sm_resp';
    $session->enquire_link_resp(seq => $pdu->{seq}) if $command eq 'enquire_link';
    if ($command eq 'unbind') {
        $session->unbind_resp(seq => $pdu->{seq});
        close_session();
    }
}

# Cuts at fixed byte counts, even inside a character, and sends the last segment first.
sub deliver_text {
    my ($command) = @_;
    my $is_ucs2   = $command->{encoding} eq 'UCS-2';
    my $bytes     = encode($is_ucs2 ? 'UTF-16BE' : 'gsm0338', $command->{text});
    my @fields    = (
        source_addr      => encode('ascii', $command->{from}),
        destination_addr => encode('ascii', $command->{to}),
        data_coding      => $is_ucs2 ? 8 : 0,
    );
    return send_delivery(@fields, short_message => '', message_payload => $bytes)
      if $command->{method} eq 'message_payload';

    my @parts = unpack '(a132)*', $bytes;
    my $count = @parts;
    for my $position (reverse 1 .. $count) {
        my $part             = $parts[ $position - 1 ];
        my %fields_by_method = (
            udh8  => [ esm_class => 0x40, short_message => pack('C6',      5, 0, 3, 7,    $count, $position) . $part ],
            udh16 => [ esm_class => 0x40, short_message => pack('C3 n C2', 6, 8, 4, 4660, $count, $position) . $part ],
            sar   => [
                short_message      => $part,
                sar_msg_ref_num    => pack('n', 4661),
                sar_total_segments => pack('C', $count),
                sar_segment_seqnum => pack('C', $position),
            ],
        );
        send_delivery(@fields, @{ $fields_by_method{ $command->{method} } });
    }
}

sub read_commands {
    sysread(STDIN, $input, 65536, length $input) or exit;
    while ($input =~ s/^(.*)\n//) {
        my $command = $json->decode("$1");
        if ($command->{cutOffsets}) {
            $cut_at{ $submit_count + $_ } = 1 for @{ $command->{cutOffsets} };
        }
        else {
            deliver_text($command);
        }
    }
}

print_event(event => 'listening', port => $listener->sockport);
while (my ($handle) = $select->can_read) {
    if ($handle == $listener) {
        close_session() if $session;
        $session = $listener->accept;
        $session->setsockopt(IPPROTO_TCP, TCP_NODELAY, 1);
        $select->add($session);
    }
    elsif ($handle == \*STDIN) { read_commands() }
    else                       { handle_pdu() }
}
